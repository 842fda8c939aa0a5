import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { formatWeekRange } from '../../../localization/formatDate';

const NAME_KEYS_BY_WEEKS_AGO = ['weekly.thisWeek', 'weekly.lastWeek'];

/** `onChange` receives the next value of `weeksAgo`. */
export function WeekStepper({ weekStart, weeksAgo, now, hasEarlierWeek, onChange }) {
  const { t } = useTranslation();
  const nameKey = NAME_KEYS_BY_WEEKS_AGO[weeksAgo];
  const dateRange = formatWeekRange(weekStart, now);

  return (
    <Card className="flex-row items-center gap-1 p-2">
      <IconButton
        icon={faChevronLeft}
        label={t('weekly.previousWeek')}
        disabled={!hasEarlierWeek}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <View accessible role="heading" aria-live="polite" className="flex-1">
        <AppText weight="bold" className="text-center">
          {nameKey ? t(nameKey) : dateRange}
        </AppText>
        <AppText variant="caption" color="textMuted" className="text-center">
          {nameKey ? dateRange : t('weekly.weeksAgo', { count: weeksAgo })}
        </AppText>
      </View>
      <IconButton
        icon={faChevronRight}
        label={t('weekly.nextWeek')}
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CARE_TYPES } from '../../../domain/careEvents';
import { formatRelativeDay } from '../../../localization/formatDate';
import { joinDetails } from '../../../localization/formatValue';

export function DayHeader({ dayStart, counts, now }) {
  const { t } = useTranslation();
  const countTexts = CARE_TYPES.filter(type => counts[type] > 0).map(type =>
    t(`careLog.counts.${type}`, { count: counts[type] }),
  );
  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pt-1.5"
    >
      <AppText weight="bold">{formatRelativeDay(dayStart, now)}</AppText>
      <AppText variant="caption" color="textMuted">
        {joinDetails(countTexts)}
      </AppText>
    </View>
  );
}

import { faArrowRightLong } from '@fortawesome/free-solid-svg-icons/faArrowRightLong';
import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatMinutes } from '../../../localization/formatDuration';
import { formatPercentChange } from '../../../localization/formatValue';

function getTrendIcon(changePercent) {
  if (Math.round(Math.abs(changePercent)) === 0) {
    return faArrowRightLong;
  }
  return changePercent > 0 ? faArrowTrendUp : faArrowTrendDown;
}

function FigureCard({ icon, value, valueVariant = 'title', caption }) {
  const { isNarrow, hasLargeText } = usePageLayout();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${value}, ${caption}`}
      className={`p-[18px] ${isNarrow ? 'flex-row items-center gap-3.5' : 'flex-1 justify-between gap-2'}`}
    >
      {!hasLargeText && <IconBadge icon={icon} />}
      <View className="shrink">
        <AppText variant={valueVariant}>{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

export function WeekFigures({ week: { totalMs, previousTotalMs, changePercent }, isCurrentWeek }) {
  const { t } = useTranslation();
  const { isNarrow } = usePageLayout();
  const previousTotalKey = isCurrentWeek ? 'weekly.lastWeekTotal' : 'weekly.weekBeforeTotal';

  return (
    <View className={`gap-3 ${isNarrow ? 'flex-col' : 'flex-row'}`}>
      <FigureCard icon={faClock} value={formatMinutes(totalMs)} caption={t('weekly.total')} />
      {changePercent === null ? (
        <FigureCard
          icon={faCalendarWeek}
          value={t('weekly.noChangeData')}
          valueVariant="body"
          caption={t('weekly.changeCaption')}
        />
      ) : (
        <FigureCard
          icon={getTrendIcon(changePercent)}
          value={formatPercentChange(changePercent)}
          caption={t(previousTotalKey, { duration: formatMinutes(previousTotalMs) })}
        />
      )}
    </View>
  );
}

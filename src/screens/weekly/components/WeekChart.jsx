import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MINUTE_MS } from '../../../domain/time';
import { DayColumn } from './DayColumn';

// Keeps a week of a minute or two from filling the chart.
const MIN_SCALE_MS = 10 * MINUTE_MS;

export function WeekChart({ days, now }) {
  const { t } = useTranslation();
  const scaleMs = Math.max(MIN_SCALE_MS, ...days.map(day => day.countedMs));
  return (
    <Card className="gap-2 p-[18px]">
      <AppText role="heading" weight="bold">
        {t('weekly.chartTitle')}
      </AppText>
      <View className="flex-row">
        {days.map(day => (
          <DayColumn key={day.dayStart} day={day} scaleMs={scaleMs} now={now} />
        ))}
      </View>
    </Card>
  );
}

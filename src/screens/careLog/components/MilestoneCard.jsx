import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatShortDate } from '../../../localization/formatDate';
import { formatAgeOnDate, joinDetails } from '../../../localization/formatValue';
import { MilestoneStar } from './MilestoneStar';

const NOTE_LINE_COUNT = 4;

export function MilestoneCard({ milestone: { title, date, note }, birthday, onPress }) {
  const { hasLargeText } = usePageLayout();
  return (
    <Touchable className="mb-3" onPress={onPress}>
      <Card className="flex-row gap-3.5 p-[18px]">
        {!hasLargeText && <MilestoneStar size={42} />}
        <View className="flex-1">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails([formatShortDate(parseISO(date)), formatAgeOnDate(birthday, date)])}
          </AppText>
          {note && (
            <AppText numberOfLines={NOTE_LINE_COUNT} className="mt-2">
              {note}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

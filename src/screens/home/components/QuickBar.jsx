import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CARE_TYPES } from '../../../domain/careEvents';
import { useNow } from '../../../hooks/useNow';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { selectLatestEvents } from '../../../store/careEvents';
import { useCareActions } from '../../shared/useCareActions';
import { QuickButton } from './QuickButton';

export function QuickBar() {
  const { hasLargeText } = usePageLayout();
  const { logTap } = useCareActions();
  const latestEvents = useSelector(selectLatestEvents);
  const now = useNow();

  return (
    <View className={`gap-2 ${hasLargeText ? 'flex-col' : 'flex-row'}`}>
      {CARE_TYPES.map(type => (
        <QuickButton
          key={type}
          type={type}
          latestEvent={latestEvents[type]}
          now={now}
          onPress={() => logTap(type)}
        />
      ))}
    </View>
  );
}

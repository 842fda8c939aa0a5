import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_ZONE_SIZE } from '../../../domain/cornerHold';
import { useCornerHold } from '../hooks/useCornerHold';
import { HoldRing } from './HoldRing';

/** Watches the touches on `children` for the corner hold. `isCovered` hides it from screen readers. */
export function CornerHoldArea({ isCovered, onComplete, children }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const zoneWidth = insets.left + CORNER_ZONE_SIZE;
  const zoneHeight = insets.bottom + CORNER_ZONE_SIZE;
  const zone = { right: zoneWidth, top: frame.height - zoneHeight };
  const { gesture, isRingVisible } = useCornerHold({ zone, onComplete });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {/* Below `children`, so that a touch in the corner still reaches the scene. */}
        <View
          accessible
          role="button"
          aria-label={t('play.unlock')}
          accessibilityActions={[{ name: 'activate', label: t('play.unlock') }]}
          onAccessibilityAction={onComplete}
          onAccessibilityTap={onComplete}
          className="absolute bottom-0 left-0"
          style={{ width: zoneWidth, height: zoneHeight }}
        />
        {children}
        {isRingVisible && <HoldRing zoneWidth={zoneWidth} zoneHeight={zoneHeight} />}
      </View>
    </GestureDetector>
  );
}

import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';

const THUMB_OFFSET = 10;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 };

/** The picture of a switch. The row that contains it has the role and handles the press. */
export function Toggle({ isOn }) {
  const { controlStyle } = useTheme();
  const thumbStyle = { transform: [{ translateX: isOn ? THUMB_OFFSET : -THUMB_OFFSET }] };
  return (
    <View
      className={`h-[30px] w-[50px] items-center justify-center rounded-full ${isOn ? 'bg-primary' : 'bg-switchTrack'}`}
      style={controlStyle}
    >
      <Animated.View style={[THUMB_TRANSITION, thumbStyle]}>
        <View className="h-6 w-6 rounded-full bg-onPrimary" />
      </Animated.View>
    </View>
  );
}

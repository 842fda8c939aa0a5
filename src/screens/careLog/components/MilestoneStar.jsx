import { View } from 'react-native';
import Svg from 'react-native-svg';
import { SmilingStar } from '../../../components/art/Star';

const STAR_COLOR = '#FFC940';

export function MilestoneStar({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-62 -64 124 124">
        <SmilingStar color={STAR_COLOR} />
      </Svg>
    </View>
  );
}

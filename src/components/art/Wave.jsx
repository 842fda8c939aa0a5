import { Path } from 'react-native-svg';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { Stroke } from './primitives';

const HALF_WAVELENGTH = 66;
const CONTROL_POINT_HEIGHT = 18;

/** Water that is at least `width` wide, from its surface at y = 0 down to `depth`. */
export function Wave({ width, depth, color, highContrast }) {
  const left = -width / 2;
  const firstCrest = `M${left} 0q${HALF_WAVELENGTH / 2} ${-CONTROL_POINT_HEIGHT} ${HALF_WAVELENGTH} 0`;
  const surfacePath =
    firstCrest + `t${HALF_WAVELENGTH} 0`.repeat(Math.floor(width / HALF_WAVELENGTH));
  return (
    <>
      <Path d={`${surfacePath}V${depth}H${left}Z`} fill={highContrast ? '#000000' : color} />
      {highContrast && <Stroke d={surfacePath} width={6} color={HIGH_CONTRAST_PLAY_COLORS.aqua} />}
    </>
  );
}

import { Path } from 'react-native-svg';

// One outline, so that a translucent cloud shows no overlaps.
const CLOUD_PATH =
  'M-64 48A26 26 0 0 1 -72 -2.7A36 36 0 0 1 -22.7 -35.5A46 46 0 0 1 62.9 -4H64A26 26 0 0 1 64 48Z';

const HIGH_CONTRAST_PAINT = { fill: '#000000', stroke: '#FFFFFF', strokeWidth: 6 };

/** A cloud, 180 wide and 120 high. */
export function Cloud({ color = '#FFFFFF', highContrast = false, ...pathProps }) {
  const paintProps = highContrast ? HIGH_CONTRAST_PAINT : { fill: color };
  return <Path d={CLOUD_PATH} strokeLinejoin="round" {...paintProps} {...pathProps} />;
}

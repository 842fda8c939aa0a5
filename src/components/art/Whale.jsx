import { Circle, Path } from 'react-native-svg';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { Cheek, Eye } from './faceParts';
import { LinearPaint } from './gradients';
import { Stroke, Transform } from './primitives';

const BACK_COLOR = '#88DFD1';
const SKIN_STOPS = [
  [0.3, BACK_COLOR],
  [1, '#4FC2B5'],
];
const BODY_PATH =
  'M-92 8C-92 -44 -52 -66 -10 -66C36 -66 58 -34 72 -16C82 -4 96 -10 97 -30C98 -42 118 -41 118 -28C120 30 70 64 -8 64C-62 64 -92 44 -92 8Z';
const BELLY_PATH = 'M-89.2 26C-50 44 30 46 91.5 33C70 53 35 64.4 -8 64.4C-52 64.4 -81 51 -89.2 26Z';
const TAIL_PATH =
  'M-9 1C-25 -3 -31 -18 -28 -32C-15 -32 -5 -26 0 -16C7 -25 19 -28 31 -25C31 -11 24 0 9 3Z';

export const WHALE_ANCHORS = {
  tail: { x: 107, y: -30 },
  fin: { x: 6, y: 20 },
  eye: { x: -37, y: -11 },
  mouth: { x: -61, y: 12 },
};

/** The whale without its moving parts, 240 wide and 136 high. */
export function WhaleBody({ highContrast }) {
  return (
    <>
      <LinearPaint stops={SKIN_STOPS}>
        {paint => (
          <Path d={BODY_PATH} fill={highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : paint} />
        )}
      </LinearPaint>
      <Path d={BELLY_PATH} fill="#F0FFFA" />
      <Cheek x={-20} y={8} radius={11} />
      <Stroke d="M-76 6Q-62 20 -46 10" width={4} />
      <Circle cx={14} cy={-44} r={4.5} fill="#FFFFFF" fillOpacity={0.45} />
      <Circle cx={28} cy={-34} r={3} fill="#FFFFFF" fillOpacity={0.45} />
      <Circle cx={14} cy={-30} r={2.4} fill="#FFFFFF" fillOpacity={0.45} />
    </>
  );
}

export function WhaleTail({ highContrast }) {
  return <Path d={TAIL_PATH} fill={highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : BACK_COLOR} />;
}

export function WhaleFin() {
  return <Path d="M0 0Q28 -4 34 24Q8 30 0 0Z" fill="#35A89D" />;
}

export function WhaleEye({ isClosed = false }) {
  return isClosed ? <Stroke d="M-9 -1Q0 8 9 -1" width={4} /> : <Eye radius={7.5} />;
}

export function Whale({ highContrast, isAsleep = false }) {
  return (
    <>
      <WhaleBody highContrast={highContrast} />
      <Transform {...WHALE_ANCHORS.tail}>
        <WhaleTail highContrast={highContrast} />
      </Transform>
      <Transform {...WHALE_ANCHORS.fin}>
        <WhaleFin />
      </Transform>
      <Transform {...WHALE_ANCHORS.eye}>
        <WhaleEye isClosed={isAsleep} />
      </Transform>
    </>
  );
}

import { Circle, Ellipse, Path } from 'react-native-svg';
import { Cheeks, StillEyes } from '../../components/art/faceParts';
import { Mirrored, RoundedShape, Stroke, Transform } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';

/** The head and arms count from the body's centre, and the other parts from the head's. */
export const FRIEND_ANCHORS = {
  head: { x: 0, y: -105 },
  leftArm: { x: -44, y: -40 },
  rightArm: { x: 44, y: -40 },
  leftEar: { x: -28, y: -36 },
  rightEar: { x: 28, y: -36 },
  mouth: { x: 0, y: 22 },
};

export const FRIEND_EYES = { anchor: { x: 0, y: -6 }, x: 27, radius: 7.2 };

const HEAD_PATH =
  'M0 -60C40 -60 70 -30 70 8C70 42 40 60 0 60C-40 60 -70 42 -70 8C-70 -30 -40 -60 0 -60Z';
const COLORS = {
  bear: { head: '#EBA96E', body: '#DC965C', limb: '#CF8750', pad: '#FFD9B8', belly: '#FFEBD6' },
  bunny: { head: '#FFD0E0', body: '#FFBAD3', limb: '#FBA6C6', pad: '#FFE9F1', belly: '#FFF6F9' },
  panda: { head: '#FFFCF5', body: '#4A5372', limb: '#566083', pad: '#FFC9D6', belly: '#FFFCF5' },
};
const HIGH_CONTRAST_PANDA_COLORS = { ...COLORS.panda, body: '#8794D1', limb: '#9AA7E3' };

export function getFriendColors(kind, highContrast) {
  return highContrast && kind === 'panda' ? HIGH_CONTRAST_PANDA_COLORS : COLORS[kind];
}

/** A body, 120 wide and 124 high. */
export function FriendBody({ colors }) {
  return (
    <>
      <Path
        d="M0 -62C40 -62 58 -36 58 4C58 44 44 60 0 60C-44 60 -58 44 -58 4C-58 -36 -40 -62 0 -62Z"
        fill={colors.body}
      />
      <Ellipse cy={8} rx={34} ry={42} fill={colors.belly} />
    </>
  );
}

/** An ear that pivots at the origin. `side` is -1 for the left of the screen and 1 for the right. */
export function FriendEar({ kind, colors, side }) {
  if (kind === 'bunny') {
    return (
      <Transform rotationDeg={7 * side}>
        <Path d="M-11 0C-26 -44 -20 -96 0 -96C20 -96 26 -44 11 0Z" fill={colors.head} />
        <Path d="M-3 -14C-14 -44 -11 -82 0 -82C11 -82 14 -44 3 -14Z" fill={PLAY_COLORS.pink} />
      </Transform>
    );
  }
  return (
    <Transform x={20 * side} y={-12}>
      <Circle r={23} fill={colors.body} />
      {kind === 'bear' && <Circle r={12.5} fill={colors.pad} />}
    </Transform>
  );
}

function PandaEyePatches({ colors }) {
  return (
    <Mirrored>
      <Transform x={FRIEND_EYES.x + 2} y={-4} rotationDeg={-28}>
        <Ellipse rx={17} ry={21.5} fill={colors.body} />
      </Transform>
      <Circle cx={FRIEND_EYES.x} cy={FRIEND_EYES.anchor.y} r={10.2} fill={colors.head} />
    </Mirrored>
  );
}

/** A head without its ears, eyes and mouth: 140 wide and 120 high. */
export function FriendFace({ kind, colors }) {
  const noseColor = kind === 'bunny' ? '#F0628F' : PLAY_COLORS.face;
  return (
    <>
      <Path d={HEAD_PATH} fill={colors.head} />
      <Ellipse cy={22} rx={28} ry={23} fill={colors.belly} />
      <Cheeks x={48} y={22} radius={11} />
      {kind === 'panda' && <PandaEyePatches colors={colors} />}
      <Stroke d="M0 14V23" width={2.6} />
      <RoundedShape d="M-6 7Q0 5 6 7Q4 12 0 13Q-4 12 -6 7Z" color={noseColor} cornerRadius={2.8} />
    </>
  );
}

export function FriendMouth({ kind }) {
  return (
    <>
      <RoundedShape
        d="M-14 -1Q0 4 14 -1Q12 17 0 17Q-12 17 -14 -1Z"
        color="#8E2F48"
        cornerRadius={1.4}
      />
      <Path d="M-8 14Q0 6 8 14Q0 20 -8 14Z" fill="#FF8C9E" />
      {kind === 'bunny' && <RoundedShape d="M-4 2.5H4V7H-4Z" color="#FFFFFF" cornerRadius={1.2} />}
    </>
  );
}

/** An arm that extends 92 upward from its shoulder at the origin. */
export function FriendArm({ colors }) {
  return (
    <>
      <Path d="M-15 0L-20 -70A20 21 0 1 1 20 -70L15 0A15 15 0 0 1 -15 0Z" fill={colors.limb} />
      <Ellipse cy={-65} rx={9} ry={7.6} fill={colors.pad} />
      <Circle cy={-81} r={3.7} fill={colors.pad} />
      <Mirrored>
        <Circle cx={10} cy={-77} r={3.5} fill={colors.pad} />
      </Mirrored>
    </>
  );
}

export function FriendHead({ kind, colors }) {
  return (
    <>
      <Transform {...FRIEND_ANCHORS.leftEar}>
        <FriendEar kind={kind} colors={colors} side={-1} />
      </Transform>
      <Transform {...FRIEND_ANCHORS.rightEar}>
        <FriendEar kind={kind} colors={colors} side={1} />
      </Transform>
      <FriendFace kind={kind} colors={colors} />
      <StillEyes {...FRIEND_EYES} />
      <Transform {...FRIEND_ANCHORS.mouth}>
        <FriendMouth kind={kind} />
      </Transform>
    </>
  );
}

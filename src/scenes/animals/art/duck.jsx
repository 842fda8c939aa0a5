import { Circle, Ellipse, Path } from 'react-native-svg';
import { Cheeks, OpenMouth } from '../../../components/art/faceParts';
import { Mirrored, RoundedShape, Stroke } from '../../../components/art/primitives';
import { PLAY_COLORS } from '../../../constants/playColors';
import { Torso } from './body';

const SHADE_COLOR = '#FFCB2E';
const BILL_COLOR = '#FF9440';
const LOWER_BILL_COLOR = '#E8702A';
const WATER_COLOR = '#8FD8FA';

function DuckHead() {
  return (
    <>
      <Stroke d="M0 -62V-83" width={10} color={PLAY_COLORS.lemon} />
      <Ellipse rx={72} ry={66} fill={PLAY_COLORS.lemon} />
    </>
  );
}

function CrestFeather() {
  return <Stroke d="M0 0Q5 -13 17 -16" width={9} color={PLAY_COLORS.lemon} />;
}

function DuckFace() {
  return (
    <>
      <Cheeks x={50} y={10} radius={11} />
      <Ellipse cy={27} rx={25} ry={13} fill={LOWER_BILL_COLOR} />
    </>
  );
}

function UpperBill() {
  return (
    <>
      <RoundedShape
        d="M-35 17Q-21 14 -13 4Q0 -5 13 4Q21 14 35 17Q33 28 0 29Q-33 28 -35 17Z"
        color={BILL_COLOR}
        cornerRadius={2}
      />
      <Mirrored>
        <Circle cx={6} cy={9} r={2} fill="#C9591B" />
      </Mirrored>
    </>
  );
}

function OpenBill() {
  return (
    <>
      <Ellipse cy={16} rx={28} ry={24} fill={LOWER_BILL_COLOR} />
      <OpenMouth y={14} radiusX={21} radiusY={19} />
    </>
  );
}

function DuckTorso() {
  const foot = (
    <RoundedShape
      d="M-4 15L-16 -9Q-7 -6 0 -16Q7 -6 16 -9L4 15Z"
      color={BILL_COLOR}
      cornerRadius={4}
    />
  );
  return <Torso color={SHADE_COLOR} bellyColor="#FFEC9E" collarColor={SHADE_COLOR} foot={foot} />;
}

function Wing() {
  return (
    <Path
      d="M-6 -6C12 -14 32 12 31 36Q26 41 21 35Q17 44 10 36Q3 40 -1 30C-8 18 -12 2 -6 -6Z"
      fill={PLAY_COLORS.lemon}
    />
  );
}

function DuckTail() {
  return (
    <RoundedShape
      d="M0 -12Q22 -8 38 -24Q40 -14 35 -8L42 -8Q32 12 0 10Z"
      color={SHADE_COLOR}
      cornerRadius={3}
    />
  );
}

function BowTie() {
  return (
    <>
      <RoundedShape d="M-14 -3L14 11V-3L-14 11Z" color={PLAY_COLORS.coral} cornerRadius={3} />
      <Circle cy={4} r={5} fill="#E85A54" />
    </>
  );
}

function Strawberry() {
  return (
    <>
      <Path d="M0 -15C24 -22 24 6 4 21Q0 24 -4 21C-24 6 -24 -22 0 -15Z" fill="#FF5F6D" />
      <Stroke d="M-10 -3v2M0 -1v2M10 -3v2M-5 8v2M5 8v2" width={2.4} color="#FFEC9E" />
      <RoundedShape
        d="M0 -22L3 -17L12 -17L6 -13L0 -9L-6 -13L-12 -17L-3 -17Z"
        color={PLAY_COLORS.mint}
        cornerRadius={2}
      />
    </>
  );
}

function Puddle() {
  return (
    <>
      <Stroke
        d="M-80 0Q-80 -28 -86 -48M-74 0Q-73 -16 -68 -28"
        width={3.4}
        color={PLAY_COLORS.mint}
      />
      <Stroke d="M-85 -45L-89 -59" width={9} color="#B9794A" />
      <Ellipse cy={4} rx={92} ry={20} fill={WATER_COLOR} />
      <Stroke d="M-72 9Q-60 15 -42 17M56 14Q68 12 76 7" width={2.6} color="#FFFFFF" opacity={0.8} />
    </>
  );
}

export const DUCK = {
  colors: { sky: '#BBA8F6', bush: '#AF9AF4', ground: '#9C85EE' },
  earAnchor: { x: 3, y: -62 },
  eyes: { anchor: { x: 0, y: -15 }, x: 30, radius: 9.5 },
  mouthAnchor: { x: 0, y: 20 },
  Head: DuckHead,
  Ear: CrestFeather,
  Face: DuckFace,
  Snout: UpperBill,
  Mouth: OpenBill,
  Torso: DuckTorso,
  Arm: Wing,
  Tail: DuckTail,
  Pendant: BowTie,
  Treat: Strawberry,
  Scenery: Puddle,
};

import { Circle, Ellipse, Path } from 'react-native-svg';
import { OpenMouth } from '../../../components/art/faceParts';
import { Flower } from '../../../components/art/Flower';
import {
  Instances,
  Mirrored,
  RoundedShape,
  Stroke,
  Transform,
} from '../../../components/art/primitives';
import { PLAY_COLORS } from '../../../constants/playColors';
import { Arm, Torso } from './body';

const HIDE_COLOR = '#FFFFFF';
const SHADE_COLOR = '#ECEFF7';
const MUZZLE_COLOR = '#FFB8C4';
const DAISIES = [
  { x: -82, y: 2, scale: 0.46 },
  { x: -56, y: 24, scale: 0.3 },
  { x: 78, y: 18, scale: 0.38 },
];

function getPatchColor(highContrast) {
  return highContrast ? PLAY_COLORS.violet : '#4A4F6A';
}

function CowHead({ highContrast }) {
  return (
    <>
      <Mirrored>
        <RoundedShape d="M26 -56Q42 -64 44 -82Q56 -62 40 -48Z" color="#FFD98A" cornerRadius={4} />
      </Mirrored>
      <Circle cy={-4} r={64} fill={HIDE_COLOR} />
      <Path
        d="M0 -68C2 -46 -14 -36 -30 -37Q-46 -38 -58 -31A64 64 0 0 1 0 -68Z"
        fill={getPatchColor(highContrast)}
      />
    </>
  );
}

function CowEar({ highContrast }) {
  return (
    <Transform rotationDeg={-8} scale={0.9}>
      <Path d="M-1 0C4 -18 32 -18 42 -2C34 16 4 17 -1 0Z" fill={getPatchColor(highContrast)} />
      <Ellipse cx={20} cy={-0.5} rx={12} ry={6} fill={MUZZLE_COLOR} />
    </Transform>
  );
}

function CowFace() {
  return (
    <>
      <Ellipse cy={33} rx={56} ry={35} fill={MUZZLE_COLOR} />
      <Stroke d="M-13 43Q0 53 13 43" width={3.5} />
    </>
  );
}

function CowSnout() {
  return (
    <Mirrored>
      <Ellipse cx={22} cy={21} rx={5.5} ry={7.5} fill="#D9708A" />
    </Mirrored>
  );
}

function CowMouth() {
  return <OpenMouth radiusX={17} radiusY={16} />;
}

function CowTorso({ highContrast }) {
  const patchColor = getPatchColor(highContrast);
  const hoof = (
    <>
      <Ellipse rx={17} ry={18} fill={patchColor} />
      <Stroke d="M0 -15V-3" width={3} color={SHADE_COLOR} opacity={0.5} />
    </>
  );
  return (
    <Torso color={SHADE_COLOR} bellyColor={HIDE_COLOR} collarColor={PLAY_COLORS.coral} foot={hoof}>
      <Path d="M4 14C10 4 26 8 22 20C20 32 8 34 2 29C-4 24 1 20 4 14Z" fill={patchColor} />
      <Circle cx={-15} cy={15} r={5} fill={patchColor} />
    </Torso>
  );
}

function CowArm({ highContrast }) {
  return <Arm color={HIDE_COLOR} tipColor={getPatchColor(highContrast)} />;
}

function CowTail({ highContrast }) {
  return (
    <>
      <Stroke d="M0 0Q36 4 40 -26" width={7} color={SHADE_COLOR} />
      <Path
        d="M39 -20C26 -26 32 -42 44 -48C44 -40 56 -24 39 -20Z"
        fill={getPatchColor(highContrast)}
      />
    </>
  );
}

function Cowbell() {
  return (
    <>
      <Circle cy={22} r={3.6} fill="#C98A1B" />
      <RoundedShape d="M-4 4H4L8 18H-8Z" color="#FFC93D" cornerRadius={3} />
    </>
  );
}

function FlowerTreat() {
  return (
    <Transform scale={0.78}>
      <Flower color={PLAY_COLORS.pink} />
    </Transform>
  );
}

function Daisies() {
  return <Instances transforms={DAISIES}>{() => <Flower color="#FFFFFF" />}</Instances>;
}

export const COW = {
  colors: { sky: '#9BE3BD', bush: '#85DBAE', ground: '#66CD99' },
  earAnchor: { x: 55, y: -28 },
  eyes: { anchor: { x: 0, y: -17 }, x: 26, radius: 9.5 },
  mouthAnchor: { x: 0, y: 46 },
  Head: CowHead,
  Ear: CowEar,
  Face: CowFace,
  Snout: CowSnout,
  Mouth: CowMouth,
  Torso: CowTorso,
  Arm: CowArm,
  Tail: CowTail,
  Pendant: Cowbell,
  Treat: FlowerTreat,
  Scenery: Daisies,
};

import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Cheeks, OpenMouth } from '../../../components/art/faceParts';
import { Mirrored, RoundedShape, Stroke, Transform } from '../../../components/art/primitives';
import { Star } from '../../../components/art/Star';
import { PLAY_COLORS } from '../../../constants/playColors';
import { Arm, Paw, Torso } from './body';

const FUR_COLOR = '#FFF6EA';
const SHADE_COLOR = '#F8E3C8';
const PATCH_COLOR = '#E2A56E';
const BROWN_COLOR = '#99613A';
const BONE_PATH =
  'M-12 -5H12A7.5 7.5 0 1 1 23 0A7.5 7.5 0 1 1 12 5H-12A7.5 7.5 0 1 1 -23 0A7.5 7.5 0 1 1 -12 -5Z';

function DogHead() {
  return (
    <Path
      d="M0 -67C42 -67 64 -40 68 4C71 46 40 66 0 66C-40 66 -71 46 -68 4C-64 -40 -42 -67 0 -67Z"
      fill={FUR_COLOR}
    />
  );
}

function DogEar({ highContrast }) {
  return (
    <Path
      d="M-8 -6C10 -18 34 4 42 38C47 62 38 74 27 73C13 72 11 54 8 36C5 18 -16 2 -8 -6Z"
      fill={highContrast ? PATCH_COLOR : BROWN_COLOR}
    />
  );
}

function DogFace() {
  return (
    <>
      <Ellipse cx={27} cy={-17} rx={20} ry={23} fill={PATCH_COLOR} />
      <Cheeks x={43} y={17} radius={10} />
      <Rect x={-10} y={22} width={20} height={28} rx={10} fill="#FF7A8E" />
      <Stroke d="M0 30V41" width={2} color="#E85A74" />
    </>
  );
}

function DogSnout() {
  return (
    <>
      <Path d="M-24 25Q-3 37 0 16Q3 37 24 25V12H-24Z" fill={FUR_COLOR} />
      <Mirrored>
        <Stroke d="M0 16Q3 37 24 25" width={3.5} />
      </Mirrored>
      <RoundedShape
        d="M-9 5Q0 2 9 5Q7 12 0 13Q-7 12 -9 5Z"
        color={PLAY_COLORS.face}
        cornerRadius={5}
      />
      <Stroke d="M2 3L7 4" width={3} color="#FFFFFF" opacity={0.6} />
    </>
  );
}

function DogMouth() {
  return <OpenMouth y={16} radiusX={20} radiusY={21} />;
}

function DogTorso() {
  const foot = <Paw color={FUR_COLOR} padColor={PATCH_COLOR} />;
  return <Torso color={SHADE_COLOR} bellyColor={FUR_COLOR} collarColor="#3D9BE9" foot={foot} />;
}

function DogArm() {
  return <Arm color={PATCH_COLOR} tipColor={FUR_COLOR} />;
}

function DogTail({ highContrast }) {
  return (
    <RoundedShape
      d="M0 -6Q28 -8 39 -38Q50 -2 4 6Z"
      color={highContrast ? PATCH_COLOR : BROWN_COLOR}
      cornerRadius={3}
    />
  );
}

function StarTag() {
  return (
    <Transform y={10} scale={0.19}>
      <Star color={PLAY_COLORS.amber} />
    </Transform>
  );
}

function Bone() {
  return (
    <Transform rotationDeg={-20}>
      <Path
        d={BONE_PATH}
        fill="#FFFFFF"
        stroke={PATCH_COLOR}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Transform>
  );
}

function Ball() {
  return (
    <Transform x={-79} y={8} rotationDeg={25}>
      <Circle r={15} fill={PLAY_COLORS.lemon} />
      <Mirrored>
        <Stroke d="M9.5 -10Q1 0 9.5 10" width={2.4} color="#FFFFFF" />
      </Mirrored>
    </Transform>
  );
}

export const DOG = {
  colors: { sky: '#FFB3A2', bush: '#FEA491', ground: '#F98F7C' },
  earAnchor: { x: 47, y: -50 },
  eyes: { anchor: { x: 0, y: -15 }, x: 27, radius: 9.5 },
  mouthAnchor: { x: 0, y: 22 },
  Head: DogHead,
  Ear: DogEar,
  Face: DogFace,
  Snout: DogSnout,
  Mouth: DogMouth,
  Torso: DogTorso,
  Arm: DogArm,
  Tail: DogTail,
  Pendant: StarTag,
  Treat: Bone,
  Scenery: Ball,
};

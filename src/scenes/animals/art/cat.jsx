import { Circle, Ellipse, Path } from 'react-native-svg';
import { Cheeks, OpenMouth } from '../../../components/art/faceParts';
import { Fish } from '../../../components/art/Fish';
import { Mirrored, RoundedShape, Stroke, Transform } from '../../../components/art/primitives';
import { PLAY_COLORS } from '../../../constants/playColors';
import { Arm, Paw, Torso } from './body';

const FUR_COLOR = '#FFA552';
const SHADE_COLOR = '#F5913E';
const STRIPE_COLOR = '#E57A26';
const CREAM_COLOR = '#FFF3E4';

function CatHead() {
  return (
    <>
      <Path
        d="M0 -63C48 -63 78 -32 78 8C78 46 42 64 0 64C-42 64 -78 46 -78 8C-78 -32 -48 -63 0 -63Z"
        fill={FUR_COLOR}
      />
      <Stroke d="M0 -57V-39M-16 -55L-14 -43M16 -55L14 -43" width={7} color={STRIPE_COLOR} />
    </>
  );
}

function CatEar() {
  return (
    <>
      <RoundedShape d="M-18 -7Q-4 -30 16 -36Q24 -12 14 16Z" color={FUR_COLOR} cornerRadius={6} />
      <RoundedShape d="M-5 -12Q2 -22 12 -26Q15 -14 12 -1Z" color="#FFC9C2" cornerRadius={2} />
    </>
  );
}

function CatFace() {
  return (
    <>
      <Cheeks x={50} y={15} radius={11} />
      <Ellipse cy={30} rx={35} ry={27} fill={CREAM_COLOR} />
    </>
  );
}

function CatSnout({ highContrast }) {
  return (
    <>
      <Mirrored>
        <Path d="M-1 21Q3 37 18 29V16H-1Z" fill={CREAM_COLOR} />
      </Mirrored>
      <Mirrored>
        <Stroke d="M0 21Q3 37 18 29" width={3.5} />
        <Stroke
          d="M52 26Q68 20 85 21M51 35Q66 35 81 42"
          width={2.6}
          color={highContrast ? '#FFFFFF' : '#8A4A1C'}
        />
      </Mirrored>
      <RoundedShape d="M-6 13H6L0 19Z" color="#F0607E" cornerRadius={3} />
    </>
  );
}

function CatMouth() {
  return <OpenMouth y={13} radiusX={14} radiusY={16} />;
}

function CatTorso() {
  const foot = <Paw color={CREAM_COLOR} padColor="#FFB0B0" />;
  return <Torso color={SHADE_COLOR} bellyColor={CREAM_COLOR} collarColor="#2FB5A0" foot={foot} />;
}

function CatArm() {
  return <Arm color={FUR_COLOR} tipColor={CREAM_COLOR} />;
}

function CatTail() {
  return (
    <>
      <Stroke d="M0 0C30 4 42 -10 38 -30Q35 -44 41 -52" width={15} color={SHADE_COLOR} />
      <Stroke d="M37.5 -43Q38 -48 41 -52" width={15.4} color={CREAM_COLOR} />
    </>
  );
}

function RoundBell() {
  return (
    <>
      <Circle cy={9} r={8.5} fill={PLAY_COLORS.lemon} />
      <Stroke d="M0 11V16" width={2.6} color="#C98A1B" />
    </>
  );
}

function FishTreat() {
  return (
    <Transform x={5} scale={0.5}>
      <Fish color={PLAY_COLORS.pink} finColor="#F0609E" />
    </Transform>
  );
}

function YarnBall() {
  return (
    <Transform x={-79} y={6}>
      <Stroke d="M6 14C26 24 34 10 50 17S76 24 88 18" width={2.6} color="#F0609E" />
      <Circle r={17} fill={PLAY_COLORS.pink} />
      <Stroke
        d="M-13 -8Q2 -6 11 11M-15 0Q-3 1 4 15M-6 -14Q8 -10 15 3"
        width={2.2}
        color="#F0609E"
      />
    </Transform>
  );
}

export const CAT = {
  colors: { sky: '#9FDDF7', bush: '#8BD3F4', ground: '#70C4EE' },
  earAnchor: { x: 47, y: -42 },
  eyes: { anchor: { x: 0, y: -6 }, x: 31, radius: 9.5 },
  mouthAnchor: { x: 0, y: 24 },
  Head: CatHead,
  Ear: CatEar,
  Face: CatFace,
  Snout: CatSnout,
  Mouth: CatMouth,
  Torso: CatTorso,
  Arm: CatArm,
  Tail: CatTail,
  Pendant: RoundBell,
  Treat: FishTreat,
  Scenery: YarnBall,
};

import { Circle } from 'react-native-svg';
import { Cloud } from '../../components/art/Cloud';
import { Face, FaceWithoutEyes } from '../../components/art/Face';
import { LinearPaint } from '../../components/art/gradients';
import { RadialInstances, Stroke, Transform } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';
import { getFillColor } from '../shared/paint';
import { Rainbow } from '../shared/Rainbow';

export const SKY_COLORS = ['#3F9FF0', '#74C0FA', '#B6C2FA', '#FFCBE0'];

const RAINBOW_COLORS = ['#FF8F94', '#FFC16B', '#FFEB85', '#86E3BA'];
const PARTICLE_COLORS = [PLAY_COLORS.lemon, '#FF9FCB', '#7FE3BD', '#B9A3FF', '#FFB685'];
const SUN_RAY_COUNT = 12;
const SIDE_CLOUD_PATH =
  'M-98 56A40 40 0 0 1 -108 -22A44 44 0 0 1 -46 -58A56 56 0 0 1 56 -54A40 40 0 0 1 108 -18A38 38 0 0 1 98 56A52 52 0 0 1 36 64A60 60 0 0 1 -36 64A52 52 0 0 1 -98 56Z';
const CENTER_CLOUD_PATH =
  'M-112 72A42 42 0 0 1 -130 -8A48 48 0 0 1 -54 -46A68 68 0 0 1 54 -46A48 48 0 0 1 130 -8A42 42 0 0 1 112 72A56 56 0 0 1 42 84A66 66 0 0 1 -42 84A56 56 0 0 1 -112 72Z';

export function getParticleColor(index, highContrast) {
  return getFillColor(PARTICLE_COLORS, index, highContrast);
}

function ShadedCloud({ d, topColor, bottomColor, highContrast }) {
  const stops = [
    [0.4, topColor],
    [1, bottomColor],
  ];
  return (
    <LinearPaint stops={stops}>
      {paint => <Cloud d={d} color={paint} highContrast={highContrast} />}
    </LinearPaint>
  );
}

/** One of the two clouds that part, 288 wide and 184 high. */
export function SideCloud({ highContrast }) {
  return (
    <ShadedCloud
      d={SIDE_CLOUD_PATH}
      topColor="#FFFFFF"
      bottomColor="#EEF0FF"
      highContrast={highContrast}
    />
  );
}

/** The cloud from which a friend rises, 336 wide and 208 high. */
export function CenterCloud({ highContrast }) {
  return (
    <ShadedCloud
      d={CENTER_CLOUD_PATH}
      topColor="#E6F2FF"
      bottomColor="#E0E0FD"
      highContrast={highContrast}
    />
  );
}

/** An arch, 380 wide and 280 high. */
export function StageRainbow({ highContrast }) {
  return (
    <Transform y={46}>
      <Rainbow
        colors={RAINBOW_COLORS}
        radius={178}
        bandWidth={13}
        legLength={84}
        highContrast={highContrast}
      />
    </Transform>
  );
}

/** The sun without its eyes and rays, 88 across. */
export function SunDisc() {
  return (
    <>
      <Circle r={43} fill={PLAY_COLORS.lemon} />
      <FaceWithoutEyes />
    </>
  );
}

/** A circle of rays, 136 across. */
export function SunRays() {
  return (
    <RadialInstances count={SUN_RAY_COUNT}>
      {index => <Stroke d={index % 2 ? 'M54 0H58' : 'M54 0H63'} width={7.5} color="#FFE987" />}
    </RadialInstances>
  );
}

/** A small smiling cloud, 100 wide and 70 high. */
export function Puff({ color }) {
  return (
    <Transform scale={0.54}>
      <Cloud color={color} />
      <Transform y={10} scale={1.3}>
        <Face />
      </Transform>
    </Transform>
  );
}

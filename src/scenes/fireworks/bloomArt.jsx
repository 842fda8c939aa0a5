import { Path } from 'react-native-svg';
import { Halo } from '../../components/art/gradients';
import { Stroke } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';
import { getFillColor } from '../shared/paint';
import { getBloomKind } from './blooms.worklet';
import { getOutlinePoints } from './outlines';

export const BLOOM_ART_SIZE = 164;

const { pink, lemon, coral, mint, amber, sky } = PLAY_COLORS;
const LILAC = '#B9A4FF';
/** In the order of the bloom kinds: ring, star, heart. */
const COLORS = [pink, amber, coral, mint, lemon, pink, sky, LILAC, coral];

/** Concentric outlines of sparks. Reduce motion draws only the first: 20 sparks of 50. */
const TIERS = [
  { count: 20, scale: 1, tipRadius: 3.7 },
  { count: 20, scale: 0.5, tipRadius: 2.2 },
  { count: 10, scale: 0.26, tipRadius: 1.7 },
];

export function getBloomColor(index, highContrast) {
  return getFillColor(COLORS, index, highContrast);
}

/** Returns a streak that widens from the bloom's inside to a round end just short of the tip. */
function getRayPath({ x, y, radius }) {
  const distance = Math.hypot(x, y);
  const halfWidth = 0.68 * radius;
  const endRatio = 1 - (2.5 * radius) / distance;
  const normalX = (-y / distance) * halfWidth;
  const normalY = (x / distance) * halfWidth;
  return (
    `M${0.56 * x} ${0.56 * y}L${endRatio * x + normalX} ${endRatio * y + normalY}` +
    `a${halfWidth} ${halfWidth} 0 0 0 ${-2 * normalX} ${-2 * normalY}Z`
  );
}

/** Returns the tail of a falling spark, which arcs outward and then down to the tip. */
function getTailPath({ x, y, radius }) {
  const halfWidth = 0.7 * radius;
  const drop = 6 * radius;
  const start = `${0.74 * x} ${0.9 * y - drop}`;
  const controlY = y - 0.8 * drop;
  return (
    `M${start}Q${x - halfWidth} ${controlY} ${x - halfWidth} ${y}h${2 * halfWidth}` +
    `Q${x + halfWidth} ${controlY} ${start}Z`
  );
}

/** Returns the sparks of each tier of the bloom at `index`, as `{ x, y, radius }`. */
function getSparkTiers({ index, isSparse, highContrast }) {
  return TIERS.slice(0, isSparse ? 1 : TIERS.length).map(({ count, scale, tipRadius }) =>
    getOutlinePoints(getBloomKind(index), count).map(({ x, y }) => ({
      x: scale * x,
      y: scale * y,
      radius: highContrast ? 1.2 * tipRadius : tipRadius,
    })),
  );
}

// One path for all the dots, because each SVG element is a native view.
function getTipsPath(sparks, radiusRatio = 1) {
  const circlePaths = sparks.map(spark => {
    const radius = radiusRatio * spark.radius;
    const arc = `a${radius} ${radius} 0 0 0`;
    return `M${spark.x - radius} ${spark.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  });
  return circlePaths.join('');
}

// Rays alone make a star or a heart hard to recognize, so a faint line joins their tips.
function Contour({ sparks, color }) {
  const path = `M${sparks.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  return <Stroke d={path} width={2.4} color={color} opacity={0.6} />;
}

/** An opening bloom. Its props are `index`, `highContrast` and `isSparse`. */
export function Bloom(props) {
  const color = getBloomColor(props.index, props.highContrast);
  const [outerSparks, middleSparks = [], innerSparks = []] = getSparkTiers(props);
  return (
    <>
      {!props.highContrast && <Halo radius={BLOOM_ART_SIZE / 2} color={color} opacity={0.26} />}
      {getBloomKind(props.index) !== 'ring' && <Contour sparks={outerSparks} color={color} />}
      <Path d={outerSparks.map(getRayPath).join('') + getTipsPath(middleSparks)} fill={color} />
      <Path d={getTipsPath([...outerSparks, ...innerSparks])} fill={PLAY_COLORS.spark} />
    </>
  );
}

/** The drooping form of the `Bloom` with the same props. Its tails extend 14 higher. */
export function Embers(props) {
  const color = getBloomColor(props.index, props.highContrast);
  const [outerSparks, middleSparks = []] = getSparkTiers(props);
  return (
    <>
      <Path
        d={[...outerSparks, ...middleSparks].map(getTailPath).join('')}
        fill={color}
        fillOpacity={0.85}
      />
      <Path d={getTipsPath([...outerSparks, ...middleSparks])} fill={color} />
      <Path d={getTipsPath(outerSparks, 0.6)} fill={PLAY_COLORS.spark} />
    </>
  );
}

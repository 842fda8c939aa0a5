'worklet';

import { approachTarget, getBlinkScale, getDampedOscillation } from '../engine/math.worklet';
import { getParticleCount } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createSprite, setScale, setSquashedScale } from '../engine/sprites.worklet';
import { spawnBubble } from './bubbles.worklet';

const WHALE_SCALE = 0.88;
const WHALE_LEVEL = 110;
const BLOWHOLE_OFFSET = { x: -22, y: -62 };
const HIT_AREA = { offsetX: 16, radiusX: 118, radiusY: 70 };
const TOUCH_CLUSTER_COUNT = 7;
const AMBIENT_CLUSTER_COUNT = 2;
const WIGGLE_DURATION_S = 0.8;

export function createWhale({ width, height }) {
  return createSprite({
    x: width * 0.6,
    y: height - WHALE_LEVEL,
    wiggle: 0,
    wiggleEndS: 0,
    puffStartS: 0,
  });
}

export function isOnWhale(state, point) {
  const [whale] = state.sprites.whale;
  const relativeX = (point.x - whale.x - HIT_AREA.offsetX) / HIT_AREA.radiusX;
  const relativeY = (point.y - whale.y) / HIT_AREA.radiusY;
  return Math.hypot(relativeX, relativeY) <= 1;
}

function spoutBubble(state, fields) {
  const [whale] = state.sprites.whale;
  spawnBubble(state, {
    x: whale.x + BLOWHOLE_OFFSET.x,
    y: whale.y + BLOWHOLE_OFFSET.y,
    radius: 7,
    ...fields,
  });
}

function spoutCluster(state, { fullCount, maxRadius, maxSpeed }) {
  for (let index = 0; index < getParticleCount(state.motion, fullCount); index++) {
    spoutBubble(state, {
      targetRadius: getRandom(state, 0.5, 1) * maxRadius,
      velocityX: getRandom(state, -0.45, 0.45) * maxSpeed,
      velocityY: -getRandom(state, 0.35, 1) * maxSpeed,
    });
  }
}

export function blowAmbientBubbles(state) {
  const [whale] = state.sprites.whale;
  whale.puffStartS = state.timeS;
  spoutBubble(state, {
    targetRadius: getRandom(state, 34, 76),
    velocityY: -150,
    driftX: (getRandom(state, 0, state.width) - whale.x) / 7,
  });
  spoutCluster(state, { fullCount: AMBIENT_CLUSTER_COUNT, maxRadius: 15, maxSpeed: 40 });
}

export function touchWhale(state) {
  const [whale] = state.sprites.whale;
  whale.wiggleEndS = state.timeS + WIGGLE_DURATION_S;
  spoutCluster(state, { fullCount: TOUCH_CLUSTER_COUNT, maxRadius: 26, maxSpeed: 420 });
  requestSound(state, 'whale');
}

export function stepWhale(state, whale, deltaS) {
  const { timeS, sprites } = state;
  whale.wiggle = approachTarget(whale.wiggle, timeS < whale.wiggleEndS ? 1 : 0, 9, deltaS);
  const swing = whale.wiggle * Math.sin(13 * timeS);
  const puff = getDampedOscillation(0.6 * (timeS - whale.puffStartS));

  whale.y = state.height - WHALE_LEVEL + 5 * Math.sin(1.2 * timeS) - 12 * whale.wiggle;
  whale.rotation = 0.035 * Math.cos(1.2 * timeS) + 0.08 * swing;
  setSquashedScale(whale, WHALE_SCALE, 0.06 * puff + 0.025 * swing);

  sprites.whaleTail[0].rotation = 0.14 * Math.sin(1.9 * timeS) + 0.3 * swing;
  sprites.whaleFin[0].rotation = 0.16 * Math.sin(2.3 * timeS) - 0.5 * whale.wiggle + 0.4 * swing;
  sprites.whaleEye[0].scaleY = getBlinkScale(timeS, 3.7);
  setScale(sprites.whaleMouth[0], whale.wiggle);
  sprites.whaleMouth[0].isActive = whale.wiggle > 0.05;
}

'worklet';

import { easeInOut, getDistance, lerp } from '../engine/math.worklet';
import { createSprite, setScale, setSquashedScale } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { isRevealed } from './friends.worklet';

const STAGE_SIZE = { width: 390, height: 600 };
const MAX_STAGE_SCALE = 1.3;
/** From the middle of the stage down to its origin, which is in the centre cloud. */
const ORIGIN_OFFSET_Y = 150;
const FRIEND_HIT_AREA = { y: -150, radius: 150 };
const SIDE_CLOUD_CLOSED = { x: 54, y: -48 };
const SIDE_CLOUD_OPEN = { x: 196, y: -4 };

export function getStageScale({ width, height }) {
  return Math.min(width / STAGE_SIZE.width, height / STAGE_SIZE.height, MAX_STAGE_SCALE);
}

/** Returns the sprite that contains the friends, their clouds and the rainbow. */
export function createStage(state) {
  const scale = getStageScale(state);
  return createSprite({
    x: state.width / 2,
    y: state.height / 2 + ORIGIN_OFFSET_Y * scale,
    scaleX: scale,
    scaleY: scale,
    opening: createSpring(1, { frequencyHz: 0.75, dampingRatio: 0.7 }),
  });
}

export function createSideClouds() {
  return [-1, 1].map(side => createSprite({ side }));
}

export function isOnFriend(state, point) {
  const [stage] = state.sprites.stage;
  const center = { x: stage.x, y: stage.y + FRIEND_HIT_AREA.y * stage.scaleY };
  return getDistance(center, point) <= FRIEND_HIT_AREA.radius * stage.scaleY;
}

export function stepStage(state, stage, deltaS) {
  const { sprites, timeS } = state;
  const opening = stepSpring(stage.opening, isRevealed(state.turn) ? 1 : 0, deltaS);

  for (const cloud of sprites.sideClouds) {
    const bob = 4 * Math.sin(1.1 * timeS + cloud.side);
    cloud.x = cloud.side * lerp(SIDE_CLOUD_CLOSED.x, SIDE_CLOUD_OPEN.x, opening);
    cloud.y = lerp(SIDE_CLOUD_CLOSED.y, SIDE_CLOUD_OPEN.y, opening) + 7 * cloud.side + bob;
    setSquashedScale(cloud, 1, 0.02 * stage.opening.velocity);
  }

  const [rainbow] = sprites.rainbow;
  rainbow.y = 110 * (1 - opening);
  rainbow.opacity = easeInOut(1.6 * opening - 0.4);
  setScale(rainbow, lerp(0.45, 1, opening));
}

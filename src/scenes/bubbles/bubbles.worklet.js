'worklet';

import {
  approachTarget,
  easeInOut,
  FULL_TURN,
  getDampedOscillation,
  getDistance,
  getSpringProgress,
} from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { findSurplusSprite, setSquashedScale, spawnSprite } from '../engine/sprites.worklet';

export const BUBBLE_ART_RADIUS = 50;
export const MAX_BUBBLE_RADIUS = 95;
export const MAX_SMALL_BUBBLE_RADIUS = 26;

const HIT_SLOP = 16;
const MIN_POP_AGE_S = 0.08;
const SMALL_LIFETIME_S = 6;
const LARGE_LIFETIME_S = 600;
const DEFLATE_DURATION_S = 0.25;
const SPARE_SPRITE_COUNT = 4;
const DRAG_RATE = 1.5;
const GROWTH_RATE = 1.1;

/** Makes room in `pool` for one more bubble. */
function deflateSurplusBubble(pool) {
  const intactBubbles = pool.filter(({ isActive, isDeflating }) => isActive && !isDeflating);
  const bubble = findSurplusSprite(intactBubbles, pool.length - SPARE_SPRITE_COUNT - 1);
  if (bubble) {
    bubble.isDeflating = true;
    bubble.lifetimeS = Math.min(bubble.lifetimeS, bubble.ageS + DEFLATE_DURATION_S);
  }
}

/** Spawns a bubble that grows from `fields.radius` to `fields.targetRadius`, if that is given. */
export function spawnBubble(state, fields) {
  const targetRadius = fields.targetRadius ?? fields.radius;
  const isSmall = targetRadius <= MAX_SMALL_BUBBLE_RADIUS;
  const pool = isSmall ? state.sprites.smallBubbles : state.sprites.largeBubbles;
  deflateSurplusBubble(pool);
  state.lastBubbleId += 1;
  return spawnSprite(pool, {
    id: state.lastBubbleId,
    targetRadius,
    lifetimeS: isSmall ? SMALL_LIFETIME_S : LARGE_LIFETIME_S,
    isDeflating: false,
    hasTriedToy: false,
    velocityX: 0,
    velocityY: 0,
    driftX: 0,
    wobbleStartS: state.timeS,
    swayPhase: getRandom(state, 0, FULL_TURN),
    ...fields,
  });
}

export function findLargeBubbleById(state, id) {
  return state.sprites.largeBubbles.find(bubble => bubble.isActive && bubble.id === id);
}

// MIN_POP_AGE_S keeps the fingers of one hand from popping each other's new bubbles.
function canPopBubble(bubble, point) {
  return (
    bubble.isActive &&
    bubble.ageS > MIN_POP_AGE_S &&
    getDistance(bubble, point) <= bubble.radius + HIT_SLOP
  );
}

/** Returns the topmost bubble within HIT_SLOP of `point`, or undefined. */
export function findBubbleAt(state, point) {
  const bubblesInDrawOrder = state.sprites.smallBubbles.concat(state.sprites.largeBubbles);
  return bubblesInDrawOrder.reverse().find(bubble => canPopBubble(bubble, point));
}

function floatBubble(bubble, deltaS) {
  const riseSpeed = 66 - 0.4 * bubble.radius;
  const swaySpeed = 13 * Math.sin(1.1 * bubble.ageS + bubble.swayPhase);
  bubble.velocityX = approachTarget(bubble.velocityX, bubble.driftX + swaySpeed, DRAG_RATE, deltaS);
  bubble.velocityY = approachTarget(bubble.velocityY, -riseSpeed, DRAG_RATE, deltaS);
  bubble.x += bubble.velocityX * deltaS;
  bubble.y += bubble.velocityY * deltaS;
}

export function stepBubble(state, bubble, deltaS) {
  if (!bubble.isHeld) {
    floatBubble(bubble, deltaS);
  }
  bubble.radius = approachTarget(bubble.radius, bubble.targetRadius, GROWTH_RATE, deltaS);

  const remainingS = bubble.lifetimeS - bubble.ageS;
  const inflation =
    (0.3 + 0.7 * getSpringProgress(bubble.ageS)) * easeInOut(remainingS / DEFLATE_DURATION_S);
  const wobble =
    0.022 * Math.sin(2.6 * bubble.ageS + bubble.swayPhase) +
    0.13 * getDampedOscillation(state.timeS - bubble.wobbleStartS);
  setSquashedScale(bubble, (inflation * bubble.radius) / BUBBLE_ART_RADIUS, wobble);
  bubble.isActive = remainingS > 0 && bubble.y > -1.1 * bubble.radius;
}

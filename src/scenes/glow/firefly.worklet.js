'worklet';

import {
  easeInOut,
  FULL_TURN,
  getBlinkScale,
  getDampedOscillation,
  getDistance,
} from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createSprite, setScale, setSquashedScale } from '../engine/sprites.worklet';
import { extendStroke, startStroke } from '../trails/trail.worklet';

const LOOP_RADIUS = 40;
const LOOP_PERIOD_S = 4.6;
const INITIAL_TRAIL_DURATION_S = 3.5;
const TWIRL_DURATION_S = 1.1;
const SETTLED_AGE_S = 3;
const TOUCH_RADIUS = 70;

/** The sprite's origin is the centre of its lantern, and `ageS` counts from its last twirl. */
export function createFirefly() {
  return createSprite({ ageS: SETTLED_AGE_S, strokeId: null });
}

/** The flight path: small loops along a slow Lissajous curve over the whole screen. */
function getFlightPoint({ width, height }, timeS) {
  const loopAngle = (FULL_TURN * timeS) / LOOP_PERIOD_S;
  return {
    x:
      width / 2 +
      (width / 2 - 90) * Math.sin((90 * timeS) / width) +
      LOOP_RADIUS * Math.cos(loopAngle),
    y:
      height / 2 -
      (height / 2 - 160) * Math.sin((80 * timeS) / height) -
      LOOP_RADIUS * Math.sin(loopAngle),
  };
}

/** Starts the firefly's endless stroke, with the light that it left before the first frame. */
export function startFireflyStroke(state) {
  const [firefly] = state.sprites.firefly;
  const trail = state.fireflyTrail;
  for (let unscaledTimeS = -INITIAL_TRAIL_DURATION_S; unscaledTimeS < 0; unscaledTimeS += 0.05) {
    const earlierState = { ...state, unscaledTimeS };
    const point = getFlightPoint(state, unscaledTimeS * state.motion.speedScale);
    firefly.strokeId = firefly.strokeId ?? startStroke(earlierState, trail, point, 0);
    extendStroke(earlierState, trail, firefly.strokeId, point);
  }
}

export function stepFirefly(state, firefly) {
  const { sprites, timeS } = state;
  const { x, y } = getFlightPoint(state, timeS);
  const lean = 0.012 * (getFlightPoint(state, timeS + 0.4).x - x);
  const bounce = getDampedOscillation(0.7 * firefly.ageS);
  firefly.x = x;
  firefly.y = y;
  firefly.rotation = lean + FULL_TURN * (easeInOut(firefly.ageS / TWIRL_DURATION_S) % 1);
  setSquashedScale(firefly, 1 + 0.2 * bounce, 0.12 * bounce);
  extendStroke(state, state.fireflyTrail, firefly.strokeId, firefly);

  setScale(sprites.fireflyHalo[0], 1 + 0.12 * Math.sin(2 * timeS) + 0.4 * bounce);
  sprites.fireflyWings[0].scaleX = 0.84 + 0.16 * Math.sin(13 * timeS);
  sprites.fireflyEyes[0].scaleY = getBlinkScale(timeS, 3.4);
}

/** Makes the firefly twirl if `pointer` is on it. */
export function touchFirefly(state, pointer) {
  const [firefly] = state.sprites.firefly;
  if (firefly.ageS >= TWIRL_DURATION_S && getDistance(firefly, pointer) < TOUCH_RADIUS) {
    firefly.ageS = 0;
    requestSound(state, 'firefly');
  }
}

'worklet';

import { approachTarget } from '../engine/math.worklet';

/** The distance from the centre of a balloon's art to its knot. */
export const KNOT_OFFSET = 64;
export const STRING_LENGTH = 100;

const FALL_DURATION_S = 0.8;
const GRAVITY = 520;

function hangString(string, balloon, deltaS) {
  const knotDistance = KNOT_OFFSET * balloon.scaleY;
  const flutter = Math.sin(2.4 * balloon.ageS + balloon.swayPhase);
  string.isActive = true;
  string.ageS = 0;
  string.opacity = 1;
  string.x = balloon.x - knotDistance * Math.sin(balloon.rotation);
  string.y = balloon.y + knotDistance * Math.cos(balloon.rotation);
  string.rotation = approachTarget(string.rotation, balloon.rotation + 0.1 * flutter, 5, deltaS);
  string.scaleX = 1 + 0.25 * flutter;
  string.scaleY = 0.85 * balloon.scaleY;
}

function dropString(string, deltaS) {
  const progress = string.ageS / FALL_DURATION_S;
  string.y += GRAVITY * string.ageS * deltaS;
  string.rotation += 0.9 * deltaS;
  string.scaleX = approachTarget(string.scaleX, 1.6, 3, deltaS);
  string.scaleY = approachTarget(string.scaleY, 0.6, 3, deltaS);
  string.opacity = 1 - progress * progress;
  string.isActive = progress < 1;
}

/** Hangs each string from the balloon of the same index, or drops it if that balloon has popped. */
export function stepStrings(state, deltaS) {
  const { balloons, strings } = state.sprites;
  for (let index = 0; index < balloons.length; index++) {
    const balloon = balloons[index];
    if (balloon.phase === 'popping' && strings[index].isActive) {
      dropString(strings[index], deltaS);
    } else if (balloon.isActive) {
      hangString(strings[index], balloon, deltaS);
    } else {
      strings[index].isActive = false;
    }
  }
}

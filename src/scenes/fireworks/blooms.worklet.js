'worklet';

import { easeInOut, getDistance, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { findSurplusSprite } from '../engine/sprites.worklet';
import { spawnLeastRecentSprite } from '../shared/indexedPool.worklet';
import { getAreaScale } from '../shared/layout.worklet';

const BLOOM_KINDS = ['ring', 'star', 'heart'];
const MAX_LIVE_COUNT = 10;
const MIN_REPEAT_DISTANCE = 40;
const LIFETIME_S = 3.2;
const FADE_OUT_DURATION_S = 1.2;
const SURPLUS_FADE_DURATION_S = 0.35;
const FADE_IN_DURATION_S = 0.2;
const EXPANSION_RATE = 4.2;
const DROOP_START_S = 0.95;
const DROOP_DURATION_S = 0.55;
const GRAVITY = 24;

export function getBloomKind(index) {
  return BLOOM_KINDS[index % BLOOM_KINDS.length];
}

/** Returns the bloom that is opening at `point` of a full sky, where another would flash. */
export function findRepeatedBloom(state, point) {
  const blooms = state.sprites.blooms.filter(bloom => bloom.isActive);
  if (blooms.length < MAX_LIVE_COUNT) {
    return undefined;
  }
  return blooms.find(
    bloom => bloom.ageS < DROOP_START_S && getDistance(bloom, point) < MIN_REPEAT_DISTANCE,
  );
}

/** Spawns a bloom around `fields.x` and `fields.startY`. Successive blooms vary in kind. */
export function spawnBloom(state, fields) {
  const { blooms } = state.sprites;
  const bloom = spawnLeastRecentSprite(blooms, {
    y: fields.startY,
    size: getRandom(state, 1.15, 1.5),
    rotation: getRandom(state, -0.16, 0.16),
    isSurplus: false,
    brightness: 1,
    ...fields,
  });
  bloom.size *= getAreaScale(state);
  const liveBlooms = blooms.filter(({ isActive, isSurplus }) => isActive && !isSurplus);
  const surplusBloom = findSurplusSprite(liveBlooms, MAX_LIVE_COUNT);
  if (surplusBloom) {
    surplusBloom.isSurplus = true;
  }
  return bloom;
}

function moveBloom(bloom) {
  const { ageS } = bloom;
  const expansion = lerp(0.08, 0.94, 1 - Math.exp(-EXPANSION_RATE * ageS)) + 0.04 * ageS;
  bloom.y = bloom.startY + (GRAVITY * ageS * ageS) / 2;
  bloom.scaleX = bloom.size * expansion;
  bloom.scaleY = bloom.scaleX * (1 + 0.012 * ageS * ageS);
}

function alignEmbers(embers, bloom) {
  embers.isActive = bloom.isActive;
  embers.x = bloom.x;
  embers.y = bloom.y;
  embers.rotation = bloom.rotation;
  embers.scaleX = bloom.scaleX;
  embers.scaleY = bloom.scaleY;
}

/**
 * A bloom's straight rays cross-fade to the drooping tails of the `embers` sprite of the same
 * index. Both draw their tips at the same points, so the rays appear to bend as the tips fall.
 */
export function stepBloom(state, bloom, deltaS) {
  const { ageS } = bloom;
  const embers = state.sprites.embers[bloom.index];
  if (bloom.isSurplus) {
    bloom.brightness -= deltaS / SURPLUS_FADE_DURATION_S;
  }
  bloom.isActive = ageS < LIFETIME_S && bloom.brightness > 0;
  moveBloom(bloom);
  alignEmbers(embers, bloom);

  const droop = (ageS - DROOP_START_S) / DROOP_DURATION_S;
  const fadeIn = easeInOut(ageS / FADE_IN_DURATION_S);
  const fadeOut = easeInOut((LIFETIME_S - ageS) / FADE_OUT_DURATION_S);
  bloom.opacity = bloom.brightness * fadeIn * (1 - easeInOut(droop));
  // The embers lead the cross-fade, so that the tips don't dim halfway through it.
  embers.opacity = bloom.brightness * fadeOut * easeInOut(droop + 0.3);
}

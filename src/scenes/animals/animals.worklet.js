'worklet';

import { moveValueToward } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createSprite } from '../engine/sprites.worklet';
import { tryStartCooldown } from '../shared/cooldowns.worklet';
import { stepExpressiveEyes } from '../shared/expressiveEyes.worklet';
import { spawnFloater } from '../shared/floaters.worklet';
import { stepGaze } from '../shared/gaze.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { CALLS, getMouthOpening } from './calls.worklet';
import { getQuadrantLayout, getQuadrantOrigin, HEAD_ANCHOR } from './layout.worklet';
import { poseAnimal } from './poses.worklet';
import { SPECIES } from './species.worklet';

/** A whole hand lands as several touches, which start one call between them. */
const MIN_CALL_INTERVAL_S = 0.3;
const EXCITEMENT_DURATION_S = 0.8;
const WAVE_DURATION_S = 1;
const INITIAL_CALL_START_S = -10;
const SILHOUETTE = { halfWidth: 80, height: 205 };
const HOP_VELOCITY = 19;
const HOP_COOLDOWN_S = 0.7;
const HOP_SPRING = { frequencyHz: 1.85, dampingRatio: 0.3 };
const EAR_SPRING = { frequencyHz: 2.9, dampingRatio: 0.33 };
const EAR_FLICK_VELOCITY = 20;
const ARM_SPRING = { frequencyHz: 2.1, dampingRatio: 0.67 };
/** The least time in which a mouth opens or closes, so that a restarted call doesn't snap it. */
const MOUTH_TRANSITION_S = 0.05;

export function createAnimals(state) {
  const { width, scale, groundY } = getQuadrantLayout(state);
  return SPECIES.map((_, index) => {
    const origin = getQuadrantOrigin(state, index);
    const x = origin.x + width / 2;
    const y = origin.y + groundY;
    return createSprite({
      index,
      x,
      groundY: y,
      scale,
      headPosition: { x, y: y + HEAD_ANCHOR.y * scale },
      callStartS: INITIAL_CALL_START_S,
      excitementEndS: 0,
      waveEndS: 0,
      cooldownEndS: 0,
      hop: createSpring(0, HOP_SPRING),
      earLift: createSpring(0, EAR_SPRING),
      excitement: createSpring(0, ARM_SPRING),
      wave: createSpring(0, ARM_SPRING),
      mouthOpening: 0,
    });
  });
}

/** Treats are drawn behind the animals, so one that an animal would hide rises from its head. */
function spawnTreat(state, animal, { x, y }) {
  const topY = animal.groundY - SILHOUETTE.height * animal.scale;
  const isHidden = Math.abs(x - animal.x) < SILHOUETTE.halfWidth * animal.scale && y > topY;
  spawnFloater(state, state.sprites[SPECIES[animal.index].treatPool], {
    x,
    y: isHidden ? topY : y,
  });
}

export function touchAnimal(state, animal, point) {
  spawnTreat(state, animal, point);
  if (tryStartCooldown(state, animal, HOP_COOLDOWN_S)) {
    animal.hop.velocity = HOP_VELOCITY;
  }
  animal.excitementEndS = state.timeS + EXCITEMENT_DURATION_S;
  if (state.unscaledTimeS - animal.callStartS >= MIN_CALL_INTERVAL_S) {
    animal.callStartS = state.unscaledTimeS;
    requestSound(state, SPECIES[animal.index].callName);
  }
}

/** The animals take turns to flick their ears and wave. */
export function startNextWave(state) {
  const { animals } = state.sprites;
  const animal = animals[state.nextWaveIndex];
  animal.waveEndS = state.timeS + WAVE_DURATION_S;
  animal.earLift.velocity = EAR_FLICK_VELOCITY;
  state.nextWaveIndex = (state.nextWaveIndex + 1) % animals.length;
}

/** The mouth keeps time with the sound, which reduce motion does not slow. */
function stepMouth(state, animal, deltaS) {
  const call = CALLS[SPECIES[animal.index].callName];
  const opening = getMouthOpening(call, state.unscaledTimeS - animal.callStartS);
  const maxChange = deltaS / state.motion.speedScale / MOUTH_TRANSITION_S;
  animal.mouthOpening = moveValueToward(animal.mouthOpening, opening, maxChange);
}

export function stepAnimal(state, animal, deltaS) {
  const { timeS, pointers, sprites } = state;
  stepMouth(state, animal, deltaS);
  const isExcited = timeS < animal.excitementEndS || animal.mouthOpening > 0.3;
  const isTouched = pointers.some(pointer => pointer.quadrantIndex === animal.index);

  stepSpring(animal.hop, 0, deltaS);
  stepSpring(animal.earLift, animal.hop.value, deltaS);
  stepSpring(animal.excitement, isExcited ? 1 : 0, deltaS);
  stepSpring(animal.wave, timeS < animal.waveEndS ? 1 : 0, deltaS);
  stepGaze(state, sprites.faces[animal.index], animal.headPosition, deltaS);
  stepExpressiveEyes(state, animal.index, isExcited || isTouched, deltaS);
  poseAnimal(state, animal);
}

'worklet';

import { clamp, lerp } from '../engine/math.worklet';
import { setScale, setSquashedScale } from '../engine/sprites.worklet';
import { SPECIES } from './species.worklet';

/** A positive hop lifts and stretches the animal, and a negative one squashes it on the ground. */
function poseBody({ sprites }, animal, species) {
  const hop = animal.hop.value;
  const lift = Math.max(hop, 0);
  animal.y = animal.groundY - species.hopHeight * animal.scale * lift;
  setSquashedScale(animal, animal.scale, hop > 0 ? -0.04 * hop : -0.2 * hop);

  const shadow = sprites.shadows[animal.index];
  shadow.x = animal.x;
  shadow.y = animal.groundY;
  setScale(shadow, animal.scale * (1 - 0.25 * hop));
}

function poseLimbs({ timeS, sprites }, animal, species) {
  const { index } = animal;
  const excitement = animal.excitement.value;
  const flutter = Math.sin(9 * timeS);
  const raisedArmAngle = 1.2 + 0.26 * flutter;
  sprites.leftArms[index].rotation = raisedArmAngle * Math.max(excitement, animal.wave.value);
  sprites.rightArms[index].rotation = -raisedArmAngle * excitement;
  sprites.tails[index].rotation = lerp(
    0.14 * Math.sin(species.tailSpeed * timeS),
    0.08 + 0.16 * flutter,
    excitement,
  );
}

function poseHead({ timeS, sprites }, animal, species) {
  const { index } = animal;
  const opening = animal.mouthOpening;
  const swayPhase = species.swaySpeed * timeS + 2 * index;
  const head = sprites.heads[index];
  head.rotation =
    0.06 * Math.sin(swayPhase) +
    0.04 * sprites.faces[index].gazeX.value +
    species.callTilt * animal.excitement.value;
  head.x = 18 * head.rotation;
  head.y = 1.5 * Math.sin(2 * swayPhase) - 4 * opening;
  setSquashedScale(head, 1 + 0.03 * opening, -0.025 * opening);

  const earLift = animal.earLift.value + 0.3 * opening;
  sprites.leftEars[index].rotation = -species.earSwing * (earLift + 0.15 * Math.cos(swayPhase));
  sprites.rightEars[index].rotation = species.earSwing * (earLift - 0.15 * Math.cos(swayPhase));
  sprites.pendants[index].rotation = 0.4 * animal.earLift.value;
}

function poseFace({ sprites }, animal) {
  const { index } = animal;
  const opening = animal.mouthOpening;
  const face = sprites.faces[index];
  face.x = 6 * face.gazeX.value;
  face.y = 4 * face.gazeY.value - 4 * opening;
  sprites.snouts[index].y = -2.5 * opening;

  const mouth = sprites.mouths[index];
  mouth.isActive = opening > 0.03;
  mouth.scaleX = lerp(0.7, 1, opening);
  mouth.scaleY = opening;

  const callLines = sprites.callLines[index];
  callLines.opacity = clamp(animal.excitement.value, 0, 1);
  setScale(callLines, lerp(0.86, 1, opening));
}

/** Sets the sprites of `animal` and of its parts from its springs. */
export function poseAnimal(state, animal) {
  const species = SPECIES[animal.index];
  poseBody(state, animal, species);
  poseLimbs(state, animal, species);
  poseHead(state, animal, species);
  poseFace(state, animal);
}

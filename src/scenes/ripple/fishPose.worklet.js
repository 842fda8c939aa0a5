'worklet';

import { approachTarget, easeInOut, moveValueToward } from '../engine/math.worklet';
import { setSquashedScale } from '../engine/sprites.worklet';
import { stepSpring } from '../shared/springs.worklet';

const TAIL_JOINT_X = -30;
const YAW_RATE = 3.6;

/**
 * Turns a fish about its vertical axis. `facing` is 1 for right, -1 for left and 0 for the viewer:
 * the side view narrows, and the front view fades in over it.
 */
function turnFishParts(sprites, fish, facing) {
  const { index, tailPhase } = fish;
  const tail = sprites.fishTails[index];
  tail.x = TAIL_JOINT_X * facing;
  tail.scaleX = facing * (0.94 + 0.1 * Math.cos(2 * tailPhase));
  tail.rotation = 0.32 * Math.sin(tailPhase);
  sprites.fishSides[index].scaleX = facing;

  const frontOpacity = easeInOut((0.85 - Math.abs(facing)) / 0.25);
  sprites.fishFronts[index].opacity = frontOpacity;
  sprites.fishFaces[index].opacity = frontOpacity;
  sprites.fishFaces[index].x = 17 * facing;
  sprites.fishFaces[index].scaleX = 1 - 0.45 * Math.abs(facing);
}

export function poseFish(state, fish, deltaS) {
  const isGreeting = state.timeS < fish.greetingEndS;
  const greeting = stepSpring(fish.greeting, isGreeting ? 1 : 0, deltaS);
  fish.yaw = moveValueToward(fish.yaw, isGreeting ? 0 : fish.direction, YAW_RATE * deltaS);
  fish.pitch = approachTarget(fish.pitch, fish.targetPitch, 5, deltaS);
  fish.tailPhase += (4 + 0.07 * Math.hypot(fish.velocityX, fish.velocityY)) * deltaS;

  const facing = Math.sin((fish.yaw * Math.PI) / 2);
  const wiggle = 0.2 * greeting * Math.sin(9 * state.timeS);
  fish.rotation = fish.pitch * facing - 0.04 * Math.sin(fish.tailPhase + 0.8) + wiggle;
  setSquashedScale(fish, fish.size * (1 + 0.3 * greeting), 0.012 * fish.greeting.velocity);
  turnFishParts(state.sprites, fish, facing);
}

'worklet';

import {
  approachTarget,
  clamp,
  easeInOut,
  FULL_TURN,
  getBlinkScale,
  getDistance,
} from '../engine/math.worklet';
import { selectParticles } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { createSprite, setSquashedScale } from '../engine/sprites.worklet';
import { getScenePoint, getUnclampedAreaScale } from '../shared/layout.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';

export const ORB_ART_RADIUS = 50;

/** Reduce motion keeps the first four, so they span the screen on their own. */
const ORBS = [
  { relativeX: 0.29, relativeY: 0.47, radius: 80 },
  { relativeX: 0.68, relativeY: 0.22, radius: 64 },
  { relativeX: 0.73, relativeY: 0.72, radius: 57 },
  { relativeX: 0.25, relativeY: 0.83, radius: 36 },
  { relativeX: 0.19, relativeY: 0.14, radius: 29 },
  { relativeX: 0.82, relativeY: 0.47, radius: 25 },
  { relativeX: 0.6, relativeY: 0.92, radius: 20 },
  { relativeX: 0.12, relativeY: 0.67, radius: 16 },
  { relativeX: 0.3, relativeY: 0.28, radius: 14 },
  { relativeX: 0.87, relativeY: 0.07, radius: 13 },
];
const DRIFT_SPEED = 15;
const ATTRACTION_RANGE = 230;
const ATTRACTION_RATE = 1.3;
const LIGHT_CLEARANCE = 24;
const ORB_CLEARANCE = 16;
const REPULSION_RATE = 14;
const SWELL_SPRING = { frequencyHz: 1.2, dampingRatio: 0.42 };

function getSwellDistance(restRadius) {
  return 9 + 0.15 * restRadius;
}

/** Returns the `{ x, y, restRadius, maxRadius }` of each orb. Radii grow with the scene's area. */
export function getOrbLayouts({ width, height, motion }) {
  const sizeScale = getUnclampedAreaScale({ width, height });
  return selectParticles(motion, ORBS).map(orb => {
    const restRadius = orb.radius * sizeScale;
    const maxRadius = restRadius + getSwellDistance(restRadius);
    return { ...getScenePoint({ width, height }, orb), restRadius, maxRadius };
  });
}

export function createOrbs(state) {
  return getOrbLayouts(state).map((layout, index) =>
    createSprite({
      ...layout,
      index,
      radius: layout.restRadius,
      heading: getRandom(state, 0, FULL_TURN),
      phase: getRandom(state, 0, FULL_TURN),
      velocityX: 0,
      velocityY: 0,
      leanX: 0,
      leanY: 0,
      swell: createSpring(0, SWELL_SPRING),
    }),
  );
}

/** Accelerates orbs that are about to touch away from each other, the smaller one more. */
export function separateOrbs(orbs, deltaS) {
  for (let firstIndex = 1; firstIndex < orbs.length; firstIndex++) {
    const first = orbs[firstIndex];
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const second = orbs[secondIndex];
      const distance = getDistance(first, second);
      const radiusSum = first.radius + second.radius;
      const overlap = radiusSum + ORB_CLEARANCE - distance;
      if (overlap > 0 && distance > 0) {
        const impulse = (2 * REPULSION_RATE * overlap * deltaS) / (distance * radiusSum);
        const impulseX = impulse * (first.x - second.x);
        const impulseY = impulse * (first.y - second.y);
        first.velocityX += impulseX * second.radius;
        first.velocityY += impulseY * second.radius;
        second.velocityX -= impulseX * first.radius;
        second.velocityY -= impulseY * first.radius;
        first.heading = Math.atan2(first.y - second.y, first.x - second.x);
        second.heading = first.heading + Math.PI;
      }
    }
  }
}

function avoidEdges(state, orb, deltaS) {
  const margin = orb.radius + ORB_CLEARANCE;
  const inwardX = clamp(orb.x, margin, state.width - margin) - orb.x;
  const inwardY = clamp(orb.y, margin, state.height - margin) - orb.y;
  orb.velocityX += REPULSION_RATE * inwardX * deltaS;
  orb.velocityY += REPULSION_RATE * inwardY * deltaS;
  if (inwardX * Math.cos(orb.heading) < 0) {
    orb.heading = Math.PI - orb.heading;
  }
  if (inwardY * Math.sin(orb.heading) < 0) {
    orb.heading = -orb.heading;
  }
}

/** Returns the pull of the light that attracts `orb` most. `gap` counts from the orb's edge. */
function getAttraction(lights, orb) {
  const attraction = { strength: 0, gap: 0, directionX: 0, directionY: 0 };
  for (let index = 0; index < lights.length; index++) {
    const light = lights[index];
    if (light.isActive) {
      const distance = getDistance(light, orb);
      const gap = distance - orb.radius;
      const strength = light.strength * (gap > 0 ? 1 - gap / ATTRACTION_RANGE : 1);
      if (strength > attraction.strength) {
        attraction.strength = strength;
        attraction.gap = gap;
        // Inside the orb the direction shortens, so that it doesn't flip at the centre.
        attraction.directionX = (light.x - orb.x) / Math.max(distance, orb.radius);
        attraction.directionY = (light.y - orb.y) / Math.max(distance, orb.radius);
      }
    }
  }
  return attraction;
}

function moveOrb(orb, { strength, gap, directionX, directionY }, deltaS) {
  const driftSpeed = DRIFT_SPEED * (1 - strength);
  const pullSpeed = ATTRACTION_RATE * strength * Math.max(gap - LIGHT_CLEARANCE, 0);
  const targetVelocityX = driftSpeed * Math.cos(orb.heading) + pullSpeed * directionX;
  const targetVelocityY = driftSpeed * Math.sin(orb.heading) + pullSpeed * directionY;
  orb.velocityX = approachTarget(orb.velocityX, targetVelocityX, 4, deltaS);
  orb.velocityY = approachTarget(orb.velocityY, targetVelocityY, 4, deltaS);
  orb.x += orb.velocityX * deltaS;
  orb.y += orb.velocityY * deltaS;
}

function shapeOrb(orb, { strength, directionX, directionY }, deltaS) {
  const swell = stepSpring(orb.swell, strength, deltaS);
  const breath = Math.sin(1.1 * orb.ageS + orb.phase);
  orb.leanX = approachTarget(orb.leanX, strength * directionX, 7, deltaS);
  orb.leanY = approachTarget(orb.leanY, strength * directionY, 7, deltaS);
  orb.radius = orb.restRadius * (1 + 0.055 * breath) + (orb.maxRadius - orb.restRadius) * swell;
  orb.rotation = 0.25 * orb.leanX;
  const stretch = 0.06 * (Math.abs(orb.leanX) - Math.abs(orb.leanY));
  setSquashedScale(orb, orb.radius / ORB_ART_RADIUS, stretch + 0.016 * orb.swell.velocity);
}

export function stepOrb(state, orb, deltaS) {
  const attraction = getAttraction(state.sprites.lights, orb);
  avoidEdges(state, orb, deltaS);
  moveOrb(orb, attraction, deltaS);
  shapeOrb(orb, attraction, deltaS);
}

/** Fades a smile in on an orb that swells, and turns it toward the light. */
export function stepOrbFace(state, orb, deltaS) {
  const face = state.sprites.orbFaces[orb.index];
  const fadeRate = orb.swell.value > 0.4 ? 5 : -0.7;
  face.fade = clamp(face.fade + fadeRate * deltaS, 0, 1);
  face.opacity = easeInOut(2 * face.fade);
  face.x = 12 * orb.leanX;
  face.y = 12 * orb.leanY;
  state.sprites.orbEyes[orb.index].scaleY =
    face.fade > 0 ? getBlinkScale(state.timeS + orb.phase, 3.3) : 1;
}

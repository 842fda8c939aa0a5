'worklet';

import { selectParticles } from '../engine/motion.worklet';
import { createSprite, setScale } from '../engine/sprites.worklet';
import { getScenePoint } from '../shared/layout.worklet';

const STARS = [
  { relativeX: 0.8, relativeY: 0.12, size: 0.9 },
  { relativeX: 0.17, relativeY: 0.74, size: 0.75 },
  { relativeX: 0.15, relativeY: 0.2, size: 0.6 },
  { relativeX: 0.88, relativeY: 0.6, size: 0.55 },
  { relativeX: 0.66, relativeY: 0.89, size: 0.7 },
];

export function createStars(state) {
  return selectParticles(state.motion, STARS).map((star, index) =>
    createSprite({ ...getScenePoint(state, star), size: star.size, phase: 2.4 * index }),
  );
}

export function stepStar(state, star) {
  const twinkle = Math.sin(1.1 * state.timeS + star.phase);
  setScale(star, star.size * (0.8 + 0.2 * twinkle));
  star.opacity = 0.55 + 0.25 * twinkle;
}

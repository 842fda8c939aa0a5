'worklet';

import { createSprite } from '../engine/sprites.worklet';

/** Gradients from top to bottom, in an order in which no blend of two neighbours is grey. */
export const PALETTES = [
  ['#4340AE', '#9450B8', '#EA70A6', '#FF9D72'],
  ['#D9488C', '#A93FB4', '#7C40D4', '#A855F0'],
  ['#22319E', '#1F63CC', '#129AC6', '#25C4B8'],
  ['#088398', '#2C7CD2', '#8266E3', '#CB84EE'],
];

const CROSS_FADE_DURATION_S = 15;
const OPACITY_LEVEL_COUNT = 255;
const WASHES = [
  { relativeX: 0.1, relativeY: 0.3, phase: 0, speed: 0.11 },
  { relativeX: 0.95, relativeY: 0.55, phase: 3, speed: 0.09 },
];

export function createGradients({ width, height }) {
  return PALETTES.map(() => createSprite({ x: width / 2, y: height / 2 }));
}

export function createWashes() {
  return WASHES.map(wash => createSprite(wash));
}

/** Shows two neighbouring gradients: the back one opaque, and the front one fading in or out. */
export function stepGradients(state) {
  const { gradients } = state.sprites;
  const position = (state.timeS / CROSS_FADE_DURATION_S) % gradients.length;
  const currentIndex = Math.floor(position);
  const nextIndex = (currentIndex + 1) % gradients.length;
  // A smaller change would cost a native update and alter no pixel.
  const progress = Math.round((position % 1) * OPACITY_LEVEL_COUNT) / OPACITY_LEVEL_COUNT;
  const isNextInFront = nextIndex > currentIndex;

  for (const gradient of gradients) {
    gradient.opacity = 0;
  }
  gradients[currentIndex].opacity = isNextInFront ? 1 : 1 - progress;
  gradients[nextIndex].opacity = isNextInFront ? progress : 1;
}

export function stepWash(state, wash) {
  const phase = wash.phase + wash.speed * state.timeS;
  wash.x = state.width * (wash.relativeX + 0.15 * Math.sin(1.7 * phase));
  wash.y = state.height * (wash.relativeY + 0.25 * Math.sin(phase));
}

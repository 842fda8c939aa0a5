'worklet';

import { createSprite } from '../engine/sprites.worklet';

/** From back to front. `level` is the height of a wave's surface above the screen's bottom. */
export const WAVES = [
  { level: 104, offsetX: 20, speed: 0.5 },
  { level: 66, offsetX: -18, speed: -0.62 },
  { level: 34, offsetX: 30, speed: 0.74 },
];

const WAVE_SWAY = 16;

export const CLOUDS = [
  { relativeX: 0.12, relativeY: 0.11, scale: 0.72, opacity: 0.18, speed: 3 },
  { relativeX: 0.9, relativeY: 0.39, scale: 0.86, opacity: 0.24, speed: 4.5 },
  { relativeX: 0.08, relativeY: 0.7, scale: 0.74, opacity: 0.42, speed: 6 },
];

export function createWaves() {
  return WAVES.map(wave => createSprite(wave));
}

/** Returns the y at which a toy floats or dives. */
export function getSeaSurfaceY(state) {
  return state.height - WAVES[WAVES.length - 1].level - 18;
}

export function stepWave(state, wave) {
  const phase = state.timeS * wave.speed;
  wave.x = state.width / 2 + wave.offsetX + WAVE_SWAY * Math.sin(phase);
  wave.y = state.height - wave.level + 2.5 * Math.cos(1.7 * phase + wave.level);
}

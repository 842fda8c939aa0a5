'worklet';

const PHONE_AREA = 390 * 844;
const MAX_AREA_SCALE = 1.3;

/** Converts a position in fractions of the scene's size to scene units. */
export function getScenePoint({ width, height }, { relativeX, relativeY }) {
  return { x: relativeX * width, y: relativeY * height };
}

/** Returns the scale at which art covers as much of a scene's area as it does on a tall phone. */
export function getUnclampedAreaScale({ width, height }) {
  return Math.sqrt((width * height) / PHONE_AREA);
}

export function getAreaScale(sceneSize) {
  return Math.min(getUnclampedAreaScale(sceneSize), MAX_AREA_SCALE);
}

'worklet';

const PHONE_AREA = 390 * 844;
const MAX_AREA_SCALE = 1.3;

/** Returns the scale at which art covers as much of a scene's area as it does on a tall phone. */
export function getAreaScale({ width, height }) {
  return Math.min(Math.sqrt((width * height) / PHONE_AREA), MAX_AREA_SCALE);
}

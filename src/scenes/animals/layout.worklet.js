'worklet';

/** The space that an animal needs at scale 1, with room to hop. */
const FIGURE_SPACE = { width: 208, height: 316 };
/** How far an animal's feet are below the centre of its quadrant, at scale 1. */
const GROUND_OFFSET = 120;
const BORDER_HYSTERESIS = 6;

// The pivots of an animal's parts, from the point between its feet.
export const HEAD_ANCHOR = { x: 0, y: -146 };
export const TAIL_ANCHOR = { x: 42, y: -22 };
export const TORSO_ANCHOR = { x: 0, y: -48 };
export const SHOULDER_ANCHOR = { x: 38, y: -73 };
export const PENDANT_ANCHOR = { x: 0, y: -77 };
export const CALL_LINES_ANCHOR = { x: 0, y: -212 };

/** Returns a quadrant's size, the scale of its animal, and the y of its ground from its top. */
export function getQuadrantLayout(sceneSize) {
  const width = sceneSize.width / 2;
  const height = sceneSize.height / 2;
  const scale = Math.min(width / FIGURE_SPACE.width, height / FIGURE_SPACE.height);
  return { width, height, scale, groundY: height / 2 + GROUND_OFFSET * scale };
}

/** Returns the top left corner of a quadrant. Indexes are in reading order. */
export function getQuadrantOrigin({ width, height }, quadrantIndex) {
  return { x: quadrantIndex % 2 ? width / 2 : 0, y: quadrantIndex < 2 ? 0 : height / 2 };
}

export function getQuadrantIndex({ width, height }, { x, y }) {
  return (x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2);
}

/** Returns whether a point is so near a border that a resting finger's jitter could cross it. */
export function isNearBorder({ width, height }, { x, y }) {
  return Math.min(Math.abs(x - width / 2), Math.abs(y - height / 2)) < BORDER_HYSTERESIS;
}

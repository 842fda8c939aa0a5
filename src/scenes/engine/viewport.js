const REFERENCE_WIDTH = 390;
const MAX_POINTS_PER_UNIT = 1.35;

/**
 * Converts a window's size from points to scene units. A phone is 390 units wide whatever its
 * size, and a tablet shows both larger art and more of it.
 */
export function getViewport({ width, height }) {
  const pointsPerUnit = Math.min(Math.min(width, height) / REFERENCE_WIDTH, MAX_POINTS_PER_UNIT);
  return { width: width / pointsPerUnit, height: height / pointsPerUnit, pointsPerUnit };
}

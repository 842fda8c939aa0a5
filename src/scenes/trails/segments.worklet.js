'worklet';

import { lerp } from '../engine/math.worklet';

/** Path data is in integers, so that relative commands add up exactly in every tile. */
export const PATH_UNITS_PER_UNIT = 10;

export function toPathPoint({ x, y }) {
  return { x: Math.round(x * PATH_UNITS_PER_UNIT), y: Math.round(y * PATH_UNITS_PER_UNIT) };
}

export function lerpPathPoint(start, end, progress) {
  return {
    x: Math.round(lerp(start.x, end.x, progress)),
    y: Math.round(lerp(start.y, end.y, progress)),
  };
}

/** Returns the relative SVG command of a quadratic curve between path points. */
export function formatCurve(start, control, end) {
  return `q${control.x - start.x} ${control.y - start.y} ${end.x - start.x} ${end.y - start.y}`;
}

/** Returns the `{ start, command, endOffset }` of the part of `segment` that follows `timeS`. */
export function sliceSegment(segment, timeS) {
  const progress = (timeS - segment.startTimeS) / (segment.endTimeS - segment.startTimeS);
  const control = lerpPathPoint(segment.control, segment.end, progress);
  const earlierControl = lerpPathPoint(segment.start, segment.control, progress);
  const start = lerpPathPoint(earlierControl, control, progress);
  return { start, command: formatCurve(start, control, segment.end), endOffset: segment.endOffset };
}

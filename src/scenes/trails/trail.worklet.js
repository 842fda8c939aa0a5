'worklet';

import { approachTarget, easeInOut, getDistance } from '../engine/math.worklet';
import {
  formatCurve,
  lerpPathPoint,
  PATH_UNITS_PER_UNIT,
  sliceSegment,
  toPathPoint,
} from './segments.worklet';
import { drawSegment, getSegmentCells, TILE_SIZE, trimTiles } from './tiles.worklet';

// Trail times are wall time, because reduce motion must not keep a stroke beyond 4 s.
const SEGMENT_LIFETIME_S = 3.7;
const FADE_DELAY_S = 1.2;
const FADE_DURATION_S = 1.6;

const MIN_POINT_DISTANCE = 9;
const TILE_RESERVE_FRACTION = 0.25;
const MAX_RETRACTION_RATE = 10;
const RECLAIM_STEP_S = 0.05;
const MAX_FULL_RATE_POINTER_COUNT = 4;
const MAX_EXPIRED_SEGMENT_COUNT = 24;

/**
 * Returns a set of strokes for `state.sprites[poolName]`, a pool of `tileCount` sprites. The view
 * must draw no stroke wider than `strokeWidth`.
 */
export function createTrail(state, { poolName, tileCount, strokeWidth }) {
  return {
    poolName,
    pathRadius: (strokeWidth / 2) * PATH_UNITS_PER_UNIT,
    columnCount: Math.ceil(Math.round(state.width) / TILE_SIZE),
    rowCount: Math.ceil(Math.round(state.height) / TILE_SIZE),
    freeSpriteIndexes: Array.from({ length: tileCount }, (_, index) => index),
    strokes: [],
    lastStrokeId: 0,
    frameCount: 0,
    tailTimeS: -SEGMENT_LIFETIME_S,
  };
}

/** Returns how far, from 0 to 1, a stroke that ended at `endTimeS` has faded. */
export function getFadeProgress(state, endTimeS) {
  const fadeElapsedS = endTimeS === null ? 0 : state.unscaledTimeS - endTimeS - FADE_DELAY_S;
  return fadeElapsedS > 0 ? easeInOut(fadeElapsedS / FADE_DURATION_S) : 0;
}

function findStroke({ strokes }, strokeId) {
  return strokes.findLast(stroke => stroke.id === strokeId);
}

/** Starts a stroke at `point`, and returns its id. */
export function startStroke(state, trail, point, colorIndex) {
  trail.lastStrokeId += 1;
  trail.strokes.push({
    id: trail.lastStrokeId,
    colorIndex,
    tiles: [],
    segments: [],
    tailIndex: 0,
    head: toPathPoint(point),
    headOffset: 0,
    headTimeS: state.unscaledTimeS,
    lastPoint: toPathPoint(point),
    endTimeS: null,
  });
  return trail.lastStrokeId;
}

export function endStroke(state, trail, strokeId) {
  findStroke(trail, strokeId).endTimeS = state.unscaledTimeS;
}

/** Removes the part of `stroke` that was drawn by `trail.tailTimeS`. */
function trimStroke(sprites, trail, stroke) {
  const { tailTimeS } = trail;
  const { segments } = stroke;
  let { tailIndex } = stroke;
  if (tailIndex === segments.length || segments[tailIndex].startTimeS > tailTimeS) {
    return;
  }
  while (tailIndex < segments.length && segments[tailIndex].endTimeS <= tailTimeS) {
    tailIndex += 1;
  }
  const tail = tailIndex < segments.length ? sliceSegment(segments[tailIndex], tailTimeS) : null;
  trimTiles(sprites, trail, stroke, tail);

  // Expired segments go in batches, because each removal moves all the remaining ones.
  if (tailIndex > MAX_EXPIRED_SEGMENT_COUNT) {
    segments.splice(0, tailIndex);
    tailIndex = 0;
  }
  stroke.tailIndex = tailIndex;
}

/** Cuts the oldest parts of all strokes until `freeCount` sprites are free. */
function reclaimSprites(state, trail, freeCount) {
  while (trail.freeSpriteIndexes.length < freeCount) {
    trail.tailTimeS = Math.min(trail.tailTimeS + RECLAIM_STEP_S, state.unscaledTimeS);
    trail.strokes.forEach(stroke => trimStroke(state.sprites[trail.poolName], trail, stroke));
  }
}

/**
 * Extends a stroke toward `point`, unless it already ends near it. Segments are quadratic curves
 * between the midpoints of consecutive points, so they join without a corner.
 */
export function extendStroke(state, trail, strokeId, point) {
  const stroke = findStroke(trail, strokeId);
  const nextPoint = toPathPoint(point);
  if (getDistance(stroke.head, nextPoint) < MIN_POINT_DISTANCE * PATH_UNITS_PER_UNIT) {
    return;
  }
  const end = lerpPathPoint(stroke.lastPoint, nextPoint, 0.5);
  const command = formatCurve(stroke.head, stroke.lastPoint, end);
  const segment = {
    start: stroke.head,
    control: stroke.lastPoint,
    end,
    command,
    startOffset: stroke.headOffset,
    endOffset: stroke.headOffset + command.length,
    startTimeS: stroke.headTimeS,
    endTimeS: state.unscaledTimeS,
  };
  const sprites = state.sprites[trail.poolName];
  const cells = getSegmentCells(trail, segment);
  // A jump across a very large window could ask for more sprites than can ever be free.
  cells.length = Math.min(cells.length, sprites.length);
  reclaimSprites(state, trail, cells.length);
  drawSegment(sprites, trail, stroke, segment, cells);

  stroke.segments.push(segment);
  stroke.head = end;
  stroke.headOffset = segment.endOffset;
  stroke.headTimeS = segment.endTimeS;
  stroke.lastPoint = nextPoint;
}

/** Tails retract faster as free sprites run low, so `reclaimSprites` rarely has to cut them. */
function advanceTailTime(state, trail, deltaS) {
  const reserveCount = TILE_RESERVE_FRACTION * state.sprites[trail.poolName].length;
  const shortage = Math.max(1 - trail.freeSpriteIndexes.length / reserveCount, 0);
  const rate = (MAX_RETRACTION_RATE * shortage * shortage) / state.motion.speedScale;
  trail.tailTimeS = Math.max(
    approachTarget(trail.tailTimeS, state.unscaledTimeS, rate, deltaS),
    state.unscaledTimeS - SEGMENT_LIFETIME_S,
  );
}

/** Under many fingers each tail moves in every third frame only, because each move redraws a tile. */
function isTrimDue(state, trail, stroke) {
  return (
    state.pointers.length <= MAX_FULL_RATE_POINTER_COUNT || (trail.frameCount + stroke.id) % 3 === 0
  );
}

export function stepTrail(state, trail, deltaS) {
  const sprites = state.sprites[trail.poolName];
  trail.frameCount += 1;
  advanceTailTime(state, trail, deltaS);
  for (let index = trail.strokes.length - 1; index >= 0; index--) {
    const stroke = trail.strokes[index];
    const fadeProgress = getFadeProgress(state, stroke.endTimeS);
    if (isTrimDue(state, trail, stroke)) {
      trimStroke(sprites, trail, stroke);
    }
    if (fadeProgress === 1) {
      trimTiles(sprites, trail, stroke, null);
      trail.strokes.splice(index, 1);
    } else if (fadeProgress > 0) {
      for (const tile of stroke.tiles) {
        sprites[tile.spriteIndex].opacity = 1 - fadeProgress;
      }
    }
  }
}

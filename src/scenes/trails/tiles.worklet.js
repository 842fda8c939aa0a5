'worklet';

import { PATH_UNITS_PER_UNIT } from './segments.worklet';

// A tile is the part of one stroke that lies in one cell of a fixed grid, and one sprite draws it.
// The tiles of a stroke never overlap, so they fade as one shape, also where it crosses itself.
//
// `tile.runs` has an entry for each pass of the stroke through the cell: its SVG `path`, and the
// `startOffset` and `endOffset` of its commands in the concatenated commands of the whole stroke.

export const TILE_SIZE = 130;
export const TILE_PATH_SIZE = TILE_SIZE * PATH_UNITS_PER_UNIT;

/** Returns the `{ column, row }` of each cell of the grid that `segment` may cover. */
export function getSegmentCells({ pathRadius, columnCount, rowCount }, { start, control, end }) {
  const left = (Math.min(start.x, control.x, end.x) - pathRadius) / TILE_PATH_SIZE;
  const right = (Math.max(start.x, control.x, end.x) + pathRadius) / TILE_PATH_SIZE;
  const top = (Math.min(start.y, control.y, end.y) - pathRadius) / TILE_PATH_SIZE;
  const bottom = (Math.max(start.y, control.y, end.y) + pathRadius) / TILE_PATH_SIZE;
  const firstColumn = Math.max(Math.floor(left), 0);
  const firstRow = Math.max(Math.floor(top), 0);
  const cells = [];
  for (let row = firstRow; row < bottom && row < rowCount; row++) {
    for (let column = firstColumn; column < right && column < columnCount; column++) {
      cells.push({ column, row });
    }
  }
  return cells;
}

function findTile({ tiles }, { column, row }) {
  for (let index = 0; index < tiles.length; index++) {
    if (tiles[index].row === row && tiles[index].column === column) {
      return tiles[index];
    }
  }
  return null;
}

function formatMove(tile, { x, y }) {
  return `M${x - tile.column * TILE_PATH_SIZE} ${y - tile.row * TILE_PATH_SIZE}`;
}

function redrawTile(sprites, { runs, spriteIndex }, colorIndex) {
  const path = runs.length === 1 ? runs[0].path : runs.map(run => run.path).join('');
  sprites[spriteIndex].detail = { path, colorIndex };
}

/** Views are stacked in pool order, so this gives the newer strokes in `cell` the later sprites. */
function sortCellSprites(sprites, strokes, cell) {
  const tiles = strokes.map(stroke => findTile(stroke, cell)).filter(tile => tile !== null);
  const tileSprites = tiles.map(tile => sprites[tile.spriteIndex]);
  const spriteIndexes = tiles.map(tile => tile.spriteIndex).sort((first, second) => first - second);
  tiles.forEach((tile, rank) => {
    tile.spriteIndex = spriteIndexes[rank];
    sprites[tile.spriteIndex] = tileSprites[rank];
  });
}

function allocateTile(sprites, trail, stroke, { column, row }) {
  const tile = { column, row, runs: [], spriteIndex: trail.freeSpriteIndexes.pop() };
  Object.assign(sprites[tile.spriteIndex], {
    isActive: true,
    x: column * TILE_SIZE,
    y: row * TILE_SIZE,
    opacity: 1,
  });
  stroke.tiles.push(tile);
  sortCellSprites(sprites, trail.strokes, tile);
  return tile;
}

/** Appends `segment` to the tiles of `stroke`. `trail` must have a free sprite for each of `cells`. */
export function drawSegment(sprites, trail, stroke, segment, cells) {
  const { start, command, startOffset, endOffset } = segment;
  for (let index = 0; index < cells.length; index++) {
    const tile =
      findTile(stroke, cells[index]) ?? allocateTile(sprites, trail, stroke, cells[index]);
    const lastRun = tile.runs[tile.runs.length - 1];
    if (lastRun?.endOffset === startOffset) {
      lastRun.path += command;
      lastRun.endOffset = endOffset;
    } else {
      tile.runs.push({ path: formatMove(tile, start) + command, startOffset, endOffset });
    }
    redrawTile(sprites, tile, stroke.colorIndex);
  }
}

function trimRuns(tile, tail) {
  const { runs } = tile;
  while (runs[0].endOffset < tail.endOffset) {
    runs.shift();
  }
  const run = runs[0];
  if (run.startOffset < tail.endOffset) {
    const laterCommands = run.path.slice(run.path.length - (run.endOffset - tail.endOffset));
    run.path = formatMove(tile, tail.start) + tail.command + laterCommands;
  }
}

/**
 * Makes `stroke` start with `tail`, the `{ start, command, endOffset }` that is left of its oldest
 * segment. Frees the tiles that this empties: all of them if `tail` is null.
 */
export function trimTiles(sprites, trail, { tiles, colorIndex }, tail) {
  for (let index = tiles.length - 1; index >= 0; index--) {
    const tile = tiles[index];
    if (tail === null || tile.runs[tile.runs.length - 1].endOffset < tail.endOffset) {
      sprites[tile.spriteIndex].isActive = false;
      trail.freeSpriteIndexes.push(tile.spriteIndex);
      tiles.splice(index, 1);
    } else if (tile.runs[0].startOffset < tail.endOffset) {
      trimRuns(tile, tail);
      redrawTile(sprites, tile, colorIndex);
    }
  }
}

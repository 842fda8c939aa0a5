import { FULL_TURN, lerp } from '../engine/math.worklet';

const BLOOM_RADIUS = 76;
const STAR_VERTEX_COUNT = 10;
const STAR_INNER_RADIUS = 41;

/** The right half of a heart, from the notch to the point, at about equal distances. */
const HEART_HALF = [
  { x: 0, y: -34 },
  { x: 13, y: -52 },
  { x: 34, y: -61 },
  { x: 56, y: -55 },
  { x: 70, y: -37 },
  { x: 71, y: -14 },
  { x: 62, y: 7 },
  { x: 48, y: 25 },
  { x: 33, y: 41 },
  { x: 17, y: 56 },
  { x: 0, y: 71 },
];

function getPolarPoint(turns, radius) {
  return { x: radius * Math.sin(FULL_TURN * turns), y: -radius * Math.cos(FULL_TURN * turns) };
}

function getStarVertex(index) {
  return getPolarPoint(index / STAR_VERTEX_COUNT, index % 2 ? STAR_INNER_RADIUS : BLOOM_RADIUS);
}

const STAR_VERTICES = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => getStarVertex(index));
const HEART_VERTICES = [
  ...HEART_HALF,
  ...HEART_HALF.slice(1, -1)
    .reverse()
    .map(({ x, y }) => ({ x: -x, y })),
];

function getPolygonPoint(vertices, turns) {
  const position = turns * vertices.length;
  const index = Math.floor(position);
  const start = vertices[index];
  const end = vertices[(index + 1) % vertices.length];
  return { x: lerp(start.x, end.x, position - index), y: lerp(start.y, end.y, position - index) };
}

const POINT_GETTERS = {
  ring: turns => getPolarPoint(turns, BLOOM_RADIUS),
  star: turns => getPolygonPoint(STAR_VERTICES, turns),
  heart: turns => getPolygonPoint(HEART_VERTICES, turns),
};

/** Returns `count` points on the outline of a bloom of `kind`, clockwise from the top. */
export function getOutlinePoints(kind, count) {
  return Array.from({ length: count }, (_, index) => POINT_GETTERS[kind](index / count));
}

'worklet';

import { getScenePoint } from '../shared/layout.worklet';

const PORTRAIT_POSITIONS = [
  { relativeX: 0.29, relativeY: 0.68 },
  { relativeX: 0.7, relativeY: 0.45 },
  { relativeX: 0.32, relativeY: 0.22 },
];
const LANDSCAPE_POSITIONS = [
  { relativeX: 0.2, relativeY: 0.52 },
  { relativeX: 0.5, relativeY: 0.38 },
  { relativeX: 0.8, relativeY: 0.54 },
];

/** Returns the points around which the three shapes float. */
export function getRestPoints(state) {
  const positions = state.width > state.height ? LANDSCAPE_POSITIONS : PORTRAIT_POSITIONS;
  return positions.map(position => getScenePoint(state, position));
}

'worklet';

import { clamp } from '../engine/math.worklet';
import { KEY_NOTES } from './scale.worklet';

const MARGIN = 7;
const KEY_GAP = 7;
/** The space that a face needs at scale 1, with room to move. */
const FACE_SPACE = { width: 165, height: 134 };

/** How far a key's cap is above its base at rest. */
export const CAP_ELEVATION = 12;

/** Keys stand side by side from the left in landscape, and stack from the bottom in portrait. */
export function getKeyboardLayout({ width, height }) {
  const isLandscape = width > height;
  const spacing = (Math.max(width, height) - 2 * MARGIN) / KEY_NOTES.length;
  const length = Math.min(width, height) - 2 * MARGIN;
  return {
    isLandscape,
    spacing,
    capWidth: (isLandscape ? spacing : length) - KEY_GAP,
    capHeight: (isLandscape ? length : spacing) - KEY_GAP - CAP_ELEVATION,
    faceScale: spacing / (isLandscape ? FACE_SPACE.width : FACE_SPACE.height),
  };
}

/** Returns the centre of the cap of key `keyIndex` at rest. */
export function getKeyPosition(size, keyIndex) {
  const { isLandscape, spacing } = getKeyboardLayout(size);
  const offset = MARGIN + (keyIndex + 0.5) * spacing;
  return {
    x: isLandscape ? offset : size.width / 2,
    y: (isLandscape ? size.height / 2 : size.height - offset) - CAP_ELEVATION / 2,
  };
}

/** Returns where `point` lies on the keyboard, as a fractional key index: 2 is the middle of E. */
export function getKeyboardPosition(size, point) {
  const { isLandscape, spacing } = getKeyboardLayout(size);
  const offset = isLandscape ? point.x : size.height - point.y;
  return clamp((offset - MARGIN) / spacing - 0.5, 0, KEY_NOTES.length - 1);
}

import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';

const { yellow, aqua, pink, white } = HIGH_CONTRAST_PLAY_COLORS;
export const HIGH_CONTRAST_FILLS = [yellow, aqua, pink];

/** Returns the colour at `index` of the repeating `colors`, or of the high contrast fills. */
export function getFillColor(colors, index, highContrast) {
  const palette = highContrast ? HIGH_CONTRAST_FILLS : colors;
  return palette[index % palette.length];
}

/** Returns the SVG paint props of a character: a fill of `color`, outlined in high contrast. */
export function getCharacterPaint(color, highContrast) {
  return highContrast
    ? { fill: color, stroke: white, strokeWidth: 4, strokeLinejoin: 'round' }
    : { fill: color };
}

/** Returns the SVG paint props of scenery: a fill of `color`, or an outline in high contrast. */
export function getSceneryPaint(color, highContrast) {
  return highContrast
    ? { fill: '#000000', stroke: aqua, strokeWidth: 4, strokeLinejoin: 'round' }
    : { fill: color };
}

import { Stroke } from '../../components/art/primitives';
import { HIGH_CONTRAST_FILLS } from './paint';

/** Semicircles above the origin, from `radius` inward, whose ends extend `legLength` below it. */
export function Rainbow({ colors, radius, bandWidth, legLength = 0, highContrast }) {
  // Bands overlap by a unit so that no seam shows. High contrast leaves gaps between them.
  const strokeWidth = highContrast ? (bandWidth - 1) / 2 : bandWidth + 1;
  return (highContrast ? HIGH_CONTRAST_FILLS : colors).map((color, index) => {
    const bandRadius = radius - index * bandWidth;
    const arc = `A${bandRadius} ${bandRadius} 0 0 1 ${bandRadius} 0`;
    const path = `M${-bandRadius} ${legLength}V0${arc}V${legLength}`;
    return <Stroke key={color} d={path} width={strokeWidth} color={color} />;
  });
}

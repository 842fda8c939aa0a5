import { useId } from 'react';
import { Defs, Path, Use } from 'react-native-svg';

/**
 * Strokes one path once for each of `layers`, from back to front. A layer is `{ width, color,
 * opacity, x, y }`, and has the path's own `color` by default. `pathProps` go to `PathComponent`,
 * so animating the path is one native update, however many layers it has.
 */
export function TrailLayers({ layers, PathComponent = Path, ...pathProps }) {
  const id = useId();
  return (
    <>
      <Defs>
        <PathComponent id={id} {...pathProps} />
      </Defs>
      {layers.map(({ width, color = 'currentColor', opacity = 1, x = 0, y = 0 }, index) => (
        <Use
          key={index}
          href={`#${id}`}
          x={x}
          y={y}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

export function scaleLayers(layers, scale) {
  return layers.map(({ width, x = 0, y = 0, ...paint }) => ({
    ...paint,
    width: width * scale,
    x: x * scale,
    y: y * scale,
  }));
}

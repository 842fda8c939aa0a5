import Svg from 'react-native-svg';

/** Fills its parent with SVG content of `width` by `height` units around the origin. */
export function ArtCanvas({ width, height, children }) {
  // On the phone, Svg truncates a numeric size to whole points, which would shift the art.
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {children}
    </Svg>
  );
}

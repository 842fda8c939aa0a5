import { useId } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

function GradientPaint({ Gradient, stops, children, ...gradientProps }) {
  const id = useId();
  return (
    <>
      <Defs>
        <Gradient id={id} {...gradientProps}>
          {stops.map(([offset, color, opacity = 1]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </Gradient>
      </Defs>
      {children(`url(#${id})`)}
    </>
  );
}

/** Calls `children` with a paint of `[offset, color, opacity]` stops, top to bottom by default. */
export function LinearPaint(props) {
  return <GradientPaint Gradient={LinearGradient} x1="0" y1="0" x2="0" y2="1" {...props} />;
}

/** Calls `children` with a paint of `[offset, color, opacity]` stops, from the centre outward. */
export function RadialPaint(props) {
  return <GradientPaint Gradient={RadialGradient} {...props} />;
}

/** A soft light that fades from `opacity` at the origin to nothing at `radius`. */
export function Halo({ radius, color, opacity }) {
  const stops = [
    [0, color, opacity],
    [0.55, color, opacity * 0.35],
    [1, color, 0],
  ];
  return <RadialPaint stops={stops}>{paint => <Circle r={radius} fill={paint} />}</RadialPaint>;
}

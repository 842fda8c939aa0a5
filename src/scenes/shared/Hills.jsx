import { Ellipse } from 'react-native-svg';
import { Transform } from '../../components/art/primitives';
import { getSceneryPaint } from './paint';
import { StillArt } from './StillArt';

const SCENE_HILL_HEIGHT = 112;
const SCENE_CANVAS_HEIGHT = 170;
// The canvas extends past the screen's edges, so that pixel rounding leaves no gap.
const CANVAS_OVERHANG = 2;

/** Ellipses from back to front, in fractions of the hills' width and height. */
const HILLS = [
  { centerX: -0.33, centerY: 0.2, radiusX: 0.68, radiusY: 1.2 },
  { centerX: 0.39, centerY: 0.3, radiusX: 0.7, radiusY: 1.08 },
];

function getSkylineHeightRatio(relativeX) {
  const heightRatios = HILLS.map(({ centerX, centerY, radiusX, radiusY }) => {
    const offset = (relativeX - centerX) / radiusX;
    return radiusY * Math.sqrt(Math.max(1 - offset ** 2, 0)) - centerY;
  });
  return Math.max(...heightRatios);
}

/**
 * Two hills of `colors`, from back to front, with the origin at their bottom centre. Each of
 * `landmarks` is `{ Art, relativeX, scale }` and stands on the skyline; `relativeX` is x / `width`.
 */
export function Hills({ width, height, colors, landmarks = [], highContrast }) {
  return (
    <>
      {landmarks.map(({ Art, relativeX, scale }) => (
        <Transform
          key={relativeX}
          x={relativeX * width}
          y={-height * getSkylineHeightRatio(relativeX)}
          scale={scale}
        >
          <Art highContrast={highContrast} />
        </Transform>
      ))}
      {HILLS.map(({ centerX, centerY, radiusX, radiusY }, index) => (
        <Ellipse
          key={index}
          cx={centerX * width}
          cy={centerY * height}
          rx={radiusX * width}
          ry={radiusY * height}
          {...getSceneryPaint(colors[index], highContrast)}
        />
      ))}
    </>
  );
}

/** `Hills` along the bottom of a scene of `width` by `height`. */
export function SceneHills({ width, height, ...hillProps }) {
  return (
    <StillArt
      x={width / 2}
      y={height + CANVAS_OVERHANG - SCENE_CANVAS_HEIGHT / 2}
      width={width + 2 * CANVAS_OVERHANG}
      height={SCENE_CANVAS_HEIGHT}
    >
      <Transform y={SCENE_CANVAS_HEIGHT / 2}>
        <Hills width={width} height={SCENE_HILL_HEIGHT} {...hillProps} />
      </Transform>
    </StillArt>
  );
}

/** `Hills` along the bottom of a `TileCanvas`. */
export function TileHills(hillProps) {
  return (
    <Transform y={66} scale={0.6}>
      <Hills width={430} height={50} {...hillProps} />
    </Transform>
  );
}

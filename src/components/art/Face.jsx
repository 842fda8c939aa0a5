import { Cheeks, StillEyes } from './faceParts';
import { Stroke, Transform } from './primitives';

/** Returns the `{ anchor, x, radius }` of the eyes of a `Face` at `scale`. */
export function getFaceEyes(scale) {
  return { anchor: { x: 0, y: -4 * scale }, x: 16 * scale, radius: 5 * scale };
}

/** The still part of a `Face` whose eyes are a sprite. */
export function FaceWithoutEyes({ scale }) {
  return (
    <Transform scale={scale}>
      <Cheeks x={27} y={8} radius={7} />
      <Stroke d="M-8 8Q0 17 8 8" width={3.4} />
    </Transform>
  );
}

/** A smiling face, 68 wide and 24 high at a `scale` of 1. */
export function Face({ scale = 1 }) {
  return (
    <>
      <FaceWithoutEyes scale={scale} />
      <StillEyes {...getFaceEyes(scale)} />
    </>
  );
}

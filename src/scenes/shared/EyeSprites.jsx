import { OpenEyes, SmilingEyes } from '../../components/art/expressions';
import { Sprite } from '../engine/Sprite';

/** The eyes of face `index` of `createFacePools`, at `x` and `-x` from `anchor`. */
export function EyeSprites({ index, anchor, x, radius }) {
  const spriteProps = { index, anchor, width: 2 * x + 3 * radius, height: 3 * radius };
  return (
    <>
      <Sprite name="openEyes" {...spriteProps} art={<OpenEyes x={x} radius={radius} />} />
      <Sprite name="smilingEyes" {...spriteProps} art={<SmilingEyes x={x} radius={radius} />} />
    </>
  );
}

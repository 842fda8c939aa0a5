import { OpenEyes } from '../../components/art/faceParts';
import { Sprite } from '../engine/Sprite';

/** The sprite `index` of the pool `name`, as a pair of `Eyes` at `x` and `-x` from `anchor`. */
export function EyesSprite({ Eyes = OpenEyes, x, radius, ...spriteProps }) {
  const art = <Eyes x={x} radius={radius} />;
  return <Sprite width={2 * x + 3 * radius} height={3 * radius} art={art} {...spriteProps} />;
}

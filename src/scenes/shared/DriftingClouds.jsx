import { Cloud } from '../../components/art/Cloud';
import { SpritePool } from '../engine/Sprite';

/** The view of the pool that `createClouds` returns. */
export function DriftingClouds({ highContrast }) {
  return (
    <SpritePool
      name="clouds"
      width={190}
      height={130}
      renderArt={() => <Cloud highContrast={highContrast} />}
    />
  );
}

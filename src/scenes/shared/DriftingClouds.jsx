import { Cloud } from '../../components/art/Cloud';
import { SpritePool } from '../engine/Sprite';

/** The view of `createClouds`. Only the fill is translucent, so an outline stays bright. */
export function DriftingClouds({ layouts, highContrast }) {
  return (
    <SpritePool
      name="clouds"
      width={190}
      height={130}
      renderArt={index => (
        <Cloud fillOpacity={layouts[index].opacity} highContrast={highContrast} />
      )}
    />
  );
}

import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { useSharedPoses } from '../engine/spriteContexts';
import { EyesSprite } from '../shared/EyesSprite';
import { COLOR_COUNT } from '../trails/brushes.worklet';
import { Trail } from '../trails/Trail';
import {
  BLOB_EYES,
  BlobHead,
  Drip,
  Drop,
  getPaintColors,
  getPaintLayers,
  HEAD_RADIUS,
  Splat,
} from './art';
import { MAX_BLOB_SIZE } from './blobs.worklet';
import { DRIP_LENGTHS } from './drips.worklet';

const PAPER_COLORS = ['#FFF8EC', '#FFEDD8'];
const HEAD_SIZE = 2 * HEAD_RADIUS + 4;
const DRIP_OVERLAP = 16;

function BlobSprites({ index, color, highContrast }) {
  return (
    <>
      <Sprite
        name="splats"
        index={index}
        width={144}
        height={144}
        maxScale={MAX_BLOB_SIZE}
        art={<Splat color={color} shapeIndex={index} highContrast={highContrast} />}
      />
      <Sprite
        name="brushes"
        index={index}
        width={HEAD_SIZE}
        height={HEAD_SIZE}
        maxScale={MAX_BLOB_SIZE}
        art={<BlobHead color={color} />}
      >
        <EyesSprite name="eyes" index={index} {...BLOB_EYES} />
      </Sprite>
    </>
  );
}

export function FingerPaintScene({ width, highContrast }) {
  const colors = getPaintColors(highContrast);
  const brushPoses = useSharedPoses('brushes');
  const dripWidth = width / COLOR_COUNT + DRIP_OVERLAP;

  return (
    <>
      <SceneBackground colors={PAPER_COLORS} highContrast={highContrast} />
      <Trail name="tiles" colors={colors} layers={getPaintLayers(highContrast)} />
      <SpritePool
        name="drops"
        width={36}
        height={60}
        renderArt={index => <Drop color={colors[index]} />}
      />
      <SpritePool
        name="drips"
        width={dripWidth}
        height={2 * Math.max(...DRIP_LENGTHS) + 4}
        renderArt={index => (
          <Drip color={colors[index]} width={dripWidth} length={DRIP_LENGTHS[index]} />
        )}
      />
      {brushPoses.map((_, index) => (
        <BlobSprites
          key={index}
          index={index}
          color={colors[index % COLOR_COUNT]}
          highContrast={highContrast}
        />
      ))}
    </>
  );
}

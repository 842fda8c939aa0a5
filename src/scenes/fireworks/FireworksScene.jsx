import { FaceWithoutEyes } from '../../components/art/Face';
import { Sparkle } from '../../components/art/Sparkle';
import { StarField } from '../../components/art/StarField';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { SceneHills } from '../shared/Hills';
import { getAreaScale } from '../shared/layout.worklet';
import { ReactiveFace } from '../shared/ReactiveFace';
import {
  HILL_COLORS,
  House,
  MOON_FACE_SCALE,
  MoonBody,
  Pine,
  Rocket,
  SKY_COLORS,
  Spark,
} from './art';
import { Bloom, BLOOM_ART_SIZE, Embers, getBloomColor } from './bloomArt';

const EMBERS_ART_HEIGHT = 192;
const VILLAGE = [
  { Art: Pine, relativeX: -0.43, scale: 0.95 },
  { Art: House, relativeX: -0.32, scale: 1 },
  { Art: House, relativeX: -0.2, scale: 0.76 },
  { Art: House, relativeX: 0.25, scale: 0.9 },
  { Art: Pine, relativeX: 0.36, scale: 1.1 },
  { Art: Pine, relativeX: 0.45, scale: 0.8 },
];

function MoonSprite({ highContrast }) {
  const art = (
    <>
      <MoonBody highContrast={highContrast} />
      <FaceWithoutEyes scale={MOON_FACE_SCALE} />
    </>
  );
  return (
    <Sprite name="moon" width={128} height={128} art={art}>
      <ReactiveFace index={0} scale={MOON_FACE_SCALE} />
    </Sprite>
  );
}

export function FireworksScene({ width, height, highContrast, motion }) {
  const areaScale = getAreaScale({ width, height });
  const bloomProps = { highContrast, isSparse: motion.particleScale < 1 };
  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <StarField heightPercent={80} />
      <MoonSprite highContrast={highContrast} />
      <SpritePool
        name="rockets"
        width={36}
        height={180}
        renderArt={index => <Rocket color={getBloomColor(2 * index, highContrast)} />}
      />
      <SceneHills
        width={width}
        height={height}
        colors={HILL_COLORS}
        landmarks={VILLAGE}
        highContrast={highContrast}
      />
      <SpritePool
        name="embers"
        width={BLOOM_ART_SIZE}
        height={EMBERS_ART_HEIGHT}
        maxScale={areaScale}
        renderArt={index => <Embers index={index} {...bloomProps} />}
      />
      <SpritePool
        name="blooms"
        width={BLOOM_ART_SIZE}
        height={BLOOM_ART_SIZE}
        maxScale={areaScale}
        renderArt={index => <Bloom index={index} {...bloomProps} />}
      />
      <SpritePool
        name="glitter"
        width={28}
        height={28}
        renderArt={index => <Sparkle scale={1.2} color={getBloomColor(index, highContrast)} />}
      />
      <SpritePool
        name="sparks"
        width={76}
        height={76}
        renderArt={() => <Spark highContrast={highContrast} />}
      />
    </>
  );
}

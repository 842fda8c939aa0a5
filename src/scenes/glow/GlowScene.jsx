import { Sparkle } from '../../components/art/Sparkle';
import { StarField } from '../../components/art/StarField';
import { getParticleCount } from '../engine/motion.worklet';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { EyesSprite } from '../shared/EyesSprite';
import { COLOR_COUNT } from '../trails/brushes.worklet';
import { Trail } from '../trails/Trail';
import { scaleLayers } from '../trails/TrailLayers';
import {
  Burst,
  FIREFLY_EYES,
  FIREFLY_HALO_RADIUS,
  FIREFLY_WINGS_ANCHOR,
  FireflyBody,
  FireflyHalo,
  FireflyWings,
  getLightColors,
  getTrailLayers,
  LANTERN_COLOR,
  Light,
  LIGHT_RADIUS,
} from './art';
import { MAX_LIGHT_SIZE } from './lights.worklet';
import { FIREFLY_TRAIL_WIDTH, TRAIL_WIDTH } from './simulation.worklet';

const SKY_COLORS = ['#090C28', '#13113A', '#21154F'];
const FIREFLY_TRAIL_COLORS = [LANTERN_COLOR];
const BURST_SPARKLE_COUNT = 10;

function FireflySprite({ highContrast }) {
  const haloSize = 2 * FIREFLY_HALO_RADIUS;
  return (
    <Sprite name="firefly" width={haloSize} height={haloSize}>
      <Sprite name="fireflyHalo" width={haloSize} height={haloSize} art={<FireflyHalo />} />
      <Sprite
        name="fireflyWings"
        anchor={FIREFLY_WINGS_ANCHOR}
        width={94}
        height={50}
        art={<FireflyWings highContrast={highContrast} />}
      />
      <Sprite
        name="fireflyBody"
        width={44}
        height={142}
        art={<FireflyBody highContrast={highContrast} />}
      />
      <EyesSprite name="fireflyEyes" {...FIREFLY_EYES} />
    </Sprite>
  );
}

export function GlowScene({ highContrast, motion }) {
  const colors = getLightColors(highContrast);
  const layers = getTrailLayers(highContrast);
  const burstSparkleCount = getParticleCount(motion, BURST_SPARKLE_COUNT);

  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <StarField />
      <SpritePool
        name="stars"
        width={24}
        height={24}
        renderArt={() => <Sparkle color="#DDE3FF" />}
      />
      <Trail
        name="fireflyTiles"
        colors={FIREFLY_TRAIL_COLORS}
        layers={scaleLayers(layers, FIREFLY_TRAIL_WIDTH / TRAIL_WIDTH)}
      />
      <Trail name="tiles" colors={colors} layers={layers} />
      <SpritePool
        name="brushes"
        width={2 * LIGHT_RADIUS}
        height={2 * LIGHT_RADIUS}
        maxScale={MAX_LIGHT_SIZE}
        renderArt={index => (
          <Light color={colors[index % COLOR_COUNT]} highContrast={highContrast} />
        )}
      />
      <SpritePool
        name="bursts"
        width={132}
        height={132}
        maxScale={1.3}
        renderArt={() => <Burst count={burstSparkleCount} />}
      />
      <SpritePool name="sparkles" width={24} height={24} renderArt={() => <Sparkle />} />
      <FireflySprite highContrast={highContrast} />
    </>
  );
}

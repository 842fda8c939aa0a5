import { Circle } from 'react-native-svg';
import { Flower } from '../../components/art/Flower';
import { getParticleCount } from '../engine/motion.worklet';
import { SceneBackground } from '../engine/SceneBackground';
import { SpritePool } from '../engine/Sprite';
import { useSharedPoses } from '../engine/spriteContexts';
import { SceneHills } from '../shared/Hills';
import { getAreaScale } from '../shared/layout.worklet';
import { HILL_COLORS, HillRainbow, SKY_COLORS, SmallStar, StarRing } from './art';
import { ButterflyParts } from './ButterflyParts';
import { ShapeSprite } from './ShapeSprite';

const RING_STAR_COUNT = 8;
const LANDMARKS = [{ Art: HillRainbow, relativeX: 0.2, scale: 0.95 }];

export function ShapesScene({ width, height, highContrast, motion }) {
  const characterScale = getAreaScale({ width, height });
  const ringStarCount = getParticleCount(motion, RING_STAR_COUNT);
  const shapes = useSharedPoses('shapes').map((_, index) => (
    <ShapeSprite key={index} index={index} maxScale={characterScale} highContrast={highContrast} />
  ));

  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <SceneHills
        width={width}
        height={height}
        colors={HILL_COLORS}
        landmarks={LANDMARKS}
        highContrast={highContrast}
      />
      <SpritePool
        name="stars"
        width={32}
        height={32}
        renderArt={index => <SmallStar index={index} highContrast={highContrast} />}
      />
      <SpritePool
        name="flowers"
        width={60}
        height={60}
        renderArt={() => <Flower color="#FFFFFF" />}
      />
      <SpritePool
        name="trailDots"
        width={12}
        height={12}
        renderArt={() => <Circle r={5} fill="#FFFFFF" />}
      />
      {shapes}
      <SpritePool
        name="butterflies"
        width={232}
        height={188}
        maxScale={characterScale}
        renderChildren={index => <ButterflyParts index={index} highContrast={highContrast} />}
      />
      <SpritePool
        name="starRings"
        width={116}
        height={116}
        renderArt={() => <StarRing count={ringStarCount} highContrast={highContrast} />}
      />
    </>
  );
}

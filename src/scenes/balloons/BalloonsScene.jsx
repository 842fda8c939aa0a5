import { FaceWithoutEyes } from '../../components/art/Face';
import { SceneBackground } from '../engine/SceneBackground';
import { SpritePool } from '../engine/Sprite';
import { DriftingClouds } from '../shared/DriftingClouds';
import { SceneHills } from '../shared/Hills';
import { ReactiveFace } from '../shared/ReactiveFace';
import {
  BalloonBody,
  BalloonString,
  ConfettiRow,
  FACE_SCALE,
  HILL_COLORS,
  SKY_COLORS,
  Tree,
} from './art';
import { CLOUDS } from './simulation.worklet';
import { STRING_LENGTH } from './strings.worklet';

const TREES = [
  { Art: Tree, relativeX: -0.36, scale: 1 },
  { Art: Tree, relativeX: -0.26, scale: 0.68 },
  { Art: Tree, relativeX: 0.35, scale: 1.15 },
];

export function BalloonsScene({ width, height, highContrast }) {
  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <DriftingClouds layouts={CLOUDS} highContrast={highContrast} />
      <SceneHills
        width={width}
        height={height}
        colors={HILL_COLORS}
        landmarks={TREES}
        highContrast={highContrast}
      />
      <SpritePool
        name="strings"
        width={18}
        height={2 * STRING_LENGTH}
        renderArt={() => <BalloonString highContrast={highContrast} />}
      />
      <SpritePool
        name="balloons"
        width={108}
        height={140}
        maxScale={1.45}
        renderArt={index => (
          <>
            <BalloonBody index={index} highContrast={highContrast} />
            <FaceWithoutEyes scale={FACE_SCALE} />
          </>
        )}
        renderChildren={index => <ReactiveFace index={index} scale={FACE_SCALE} />}
      />
      <SpritePool
        name="confetti"
        width={150}
        height={42}
        renderArt={index => <ConfettiRow index={index} highContrast={highContrast} />}
      />
    </>
  );
}

import { getFaceEyes } from '../../components/art/Face';
import { Halo } from '../../components/art/gradients';
import { Transform } from '../../components/art/primitives';
import { Star } from '../../components/art/Star';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { DriftingClouds } from '../shared/DriftingClouds';
import { EyesSprite } from '../shared/EyesSprite';
import { FriendSprite } from './FriendSprite';
import { CLOUDS } from './simulation.worklet';
import {
  CenterCloud,
  getParticleColor,
  Puff,
  SideCloud,
  SKY_COLORS,
  StageRainbow,
  SunDisc,
  SunRays,
} from './skyArt';
import { getStageScale } from './stage.worklet';
import { FRIEND_KINDS } from './turns.worklet';

const RAINBOW_ANCHOR = { x: 0, y: -176 };

function SunSprite({ highContrast }) {
  return (
    <Sprite name="sun" width={230} height={230}>
      {!highContrast && (
        <Sprite
          name="sunHalo"
          width={230}
          height={230}
          maxScale={0.3}
          art={<Halo radius={115} color="#FFFBDD" opacity={0.8} />}
        />
      )}
      <Sprite name="sunRays" width={136} height={136} art={<SunRays />} />
      <Sprite name="sunDisc" width={88} height={88} art={<SunDisc />} />
      <EyesSprite name="sunEyes" {...getFaceEyes(1)} />
    </Sprite>
  );
}

function StageSprite({ scale, highContrast }) {
  return (
    <Sprite name="stage" width={680} height={840} maxScale={scale}>
      <Sprite
        name="rainbow"
        anchor={RAINBOW_ANCHOR}
        width={380}
        height={280}
        maxScale={0.8}
        art={<StageRainbow highContrast={highContrast} />}
      />
      {FRIEND_KINDS.map((kind, index) => (
        <FriendSprite key={kind} index={index} kind={kind} highContrast={highContrast} />
      ))}
      <Sprite
        name="centerCloud"
        width={336}
        height={208}
        art={<CenterCloud highContrast={highContrast} />}
      />
      <SpritePool
        name="sideClouds"
        width={292}
        height={184}
        renderArt={() => <SideCloud highContrast={highContrast} />}
      />
    </Sprite>
  );
}

export function PeekabooScene({ width, height, highContrast }) {
  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <DriftingClouds layouts={CLOUDS} highContrast={highContrast} />
      <SunSprite highContrast={highContrast} />
      <StageSprite scale={getStageScale({ width, height })} highContrast={highContrast} />
      <SpritePool
        name="stars"
        width={46}
        height={46}
        renderArt={index => (
          <Transform scale={0.38}>
            <Star color={getParticleColor(index, highContrast)} />
          </Transform>
        )}
      />
      <SpritePool
        name="puffs"
        width={100}
        height={70}
        renderArt={index => <Puff color={getParticleColor(index, highContrast)} />}
      />
    </>
  );
}

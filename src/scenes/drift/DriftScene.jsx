import { Halo } from '../../components/art/gradients';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { EyesSprite } from '../shared/EyesSprite';
import { Light, Mote, Orb, ORB_HALO_RADIUS, OrbHalo, OrbSmile, WASH_COLORS } from './art';
import { PALETTES } from './background.worklet';
import { getOrbLayouts, ORB_ART_RADIUS } from './orbs.worklet';

const GRADIENT_AXIS = { start: { x: 0.35, y: 0 }, end: { x: 0.65, y: 1 } };
const GRADIENT_OVERHANG = 4;
const ORB_EYES = { anchor: { x: 0, y: -2 }, x: 12, radius: 3.9 };

function Background({ width, height }) {
  const washRadius = 0.7 * Math.min(width, height);
  return (
    <>
      <SpritePool
        name="gradients"
        width={width + GRADIENT_OVERHANG}
        height={height + GRADIENT_OVERHANG}
        renderChildren={index => <SceneBackground colors={PALETTES[index]} {...GRADIENT_AXIS} />}
      />
      <SpritePool
        name="washes"
        width={2 * washRadius}
        height={2 * washRadius}
        maxScale={0.3}
        renderArt={index => <Halo radius={washRadius} color={WASH_COLORS[index]} opacity={0.45} />}
      />
    </>
  );
}

function OrbSprite({ index, maxRadius, highContrast }) {
  return (
    <Sprite
      name="orbs"
      index={index}
      width={102}
      height={102}
      maxScale={maxRadius / ORB_ART_RADIUS}
      art={<Orb tintIndex={index} highContrast={highContrast} />}
    >
      {!highContrast && (
        <Sprite
          name="orbHalos"
          index={index}
          width={2 * ORB_HALO_RADIUS}
          height={2 * ORB_HALO_RADIUS}
          maxScale={0.3}
          art={<OrbHalo tintIndex={index} />}
        />
      )}
      <Sprite name="orbFaces" index={index} width={54} height={26} art={<OrbSmile />}>
        <EyesSprite name="orbEyes" index={index} {...ORB_EYES} />
      </Sprite>
    </Sprite>
  );
}

function MotePool({ name, highContrast }) {
  return (
    <SpritePool
      name={name}
      width={32}
      height={32}
      renderArt={index => <Mote tintIndex={index} highContrast={highContrast} />}
    />
  );
}

export function DriftScene({ width, height, highContrast, motion }) {
  return (
    <>
      {highContrast ? (
        <SceneBackground highContrast />
      ) : (
        <Background width={width} height={height} />
      )}
      <MotePool name="ambientMotes" highContrast={highContrast} />
      <SpritePool
        name="lights"
        width={120}
        height={120}
        maxScale={0.8}
        renderArt={() => <Light highContrast={highContrast} />}
      />
      {getOrbLayouts({ width, height, motion }).map(({ maxRadius }, index) => (
        <OrbSprite key={index} index={index} maxRadius={maxRadius} highContrast={highContrast} />
      ))}
      <MotePool name="touchMotes" highContrast={highContrast} />
    </>
  );
}

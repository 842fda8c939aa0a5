import { Bubble } from '../../components/art/Bubble';
import { Transform } from '../../components/art/primitives';
import {
  WHALE_ANCHORS,
  WhaleBody,
  WhaleEye,
  WhaleFin,
  WhaleTail,
} from '../../components/art/Whale';
import { getParticleCount } from '../engine/motion.worklet';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { DriftingClouds } from '../shared/DriftingClouds';
import { Droplets, Ring, SeaWave, Splash, Toy, WhaleMouth } from './art';
import { BUBBLE_ART_RADIUS, MAX_BUBBLE_RADIUS, MAX_SMALL_BUBBLE_RADIUS } from './bubbles.worklet';
import { CLOUDS, WAVES } from './scenery.worklet';
import { TOY_KINDS } from './toys.worklet';

const SKY_COLORS = ['#2A55BE', '#3577D4', '#4AA0E4', '#86D3F3'];
const WAVE_OVERHANG = 110;
const WAVE_DEPTH = 56;
const WAVE_CREST_HEIGHT = 14;
/** A wave's pose is at its surface, and the centre of its canvas is below that. */
const WAVE_ANCHOR = { x: 0, y: (WAVE_DEPTH - WAVE_CREST_HEIGHT) / 2 };
const DROPLET_COUNT = 10;

function WaveSprite({ index, sceneWidth, highContrast }) {
  const width = sceneWidth + WAVE_OVERHANG;
  const art = (
    <Transform y={-WAVE_ANCHOR.y}>
      <SeaWave layerIndex={index} width={width} depth={WAVE_DEPTH} highContrast={highContrast} />
    </Transform>
  );
  return (
    <Sprite
      name="waves"
      index={index}
      anchor={WAVE_ANCHOR}
      width={width}
      height={WAVE_CREST_HEIGHT + WAVE_DEPTH}
      art={art}
    />
  );
}

function WhaleSprite({ highContrast }) {
  return (
    <Sprite name="whale" width={244} height={136} art={<WhaleBody highContrast={highContrast} />}>
      <Sprite
        name="whaleTail"
        anchor={WHALE_ANCHORS.tail}
        width={68}
        height={68}
        art={<WhaleTail highContrast={highContrast} />}
      />
      <Sprite
        name="whaleFin"
        anchor={WHALE_ANCHORS.fin}
        width={72}
        height={56}
        art={<WhaleFin />}
      />
      <Sprite
        name="whaleEye"
        anchor={WHALE_ANCHORS.eye}
        width={18}
        height={18}
        art={<WhaleEye />}
      />
      <Sprite
        name="whaleMouth"
        anchor={WHALE_ANCHORS.mouth}
        width={38}
        height={38}
        art={<WhaleMouth />}
      />
    </Sprite>
  );
}

function BubblePool({ name, maxRadius, rimWidth, highContrast }) {
  return (
    <SpritePool
      name={name}
      width={104}
      height={104}
      maxScale={maxRadius / BUBBLE_ART_RADIUS}
      renderArt={index => (
        <Bubble tintIndex={index} rimWidth={rimWidth} highContrast={highContrast} />
      )}
    />
  );
}

export function BubblesScene({ width, highContrast, motion }) {
  const [backWave, middleWave, frontWave] = WAVES.map((_, index) => (
    <WaveSprite key={index} index={index} sceneWidth={width} highContrast={highContrast} />
  ));
  const dropletCount = getParticleCount(motion, DROPLET_COUNT);

  return (
    <>
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <DriftingClouds layouts={CLOUDS} highContrast={highContrast} />
      {backWave}
      <WhaleSprite highContrast={highContrast} />
      {middleWave}
      <SpritePool
        name="toys"
        width={136}
        height={126}
        maxScale={1.1}
        renderArt={index => <Toy kind={TOY_KINDS[index]} />}
      />
      <SpritePool name="splashes" width={116} height={130} renderArt={() => <Splash />} />
      {frontWave}
      <BubblePool
        name="smallBubbles"
        maxRadius={MAX_SMALL_BUBBLE_RADIUS}
        rimWidth={4.5}
        highContrast={highContrast}
      />
      <BubblePool
        name="largeBubbles"
        maxRadius={MAX_BUBBLE_RADIUS}
        rimWidth={2.2}
        highContrast={highContrast}
      />
      <SpritePool
        name="rings"
        width={104}
        height={104}
        maxScale={1.5}
        renderArt={() => <Ring highContrast={highContrast} />}
      />
      <SpritePool
        name="droplets"
        width={112}
        height={112}
        maxScale={1.5}
        renderArt={() => <Droplets count={dropletCount} />}
      />
    </>
  );
}

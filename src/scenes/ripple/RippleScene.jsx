import { View } from 'react-native';
import { Face } from '../../components/art/Face';
import { FishBody, FishTail } from '../../components/art/Fish';
import { Halo } from '../../components/art/gradients';
import { getParticleCount } from '../engine/motion.worklet';
import { SceneBackground } from '../engine/SceneBackground';
import { Sprite, SpritePool } from '../engine/Sprite';
import { useCoordinates } from '../engine/spriteContexts';
import {
  Drop,
  FISH_COLORS,
  FishFront,
  getRingColor,
  LilyPad,
  Pebbles,
  Splash,
  WATER_COLORS,
  WaterLily,
  Weed,
} from './art';
import { getFishLayouts } from './fish.worklet';
import { FLOWER_COUNT, PADS } from './pads.worklet';

const SPLASH_DROP_COUNT = 5;
const RING_POOLS = [
  { name: 'largeRings', diameter: 330, lineWidth: 6 },
  { name: 'mediumRings', diameter: 230, lineWidth: 7.5 },
  { name: 'smallRings', diameter: 130, lineWidth: 8 },
];

function PondBed() {
  return (
    <>
      <Sprite
        name="sunlight"
        width={620}
        height={620}
        maxScale={0.25}
        art={<Halo radius={310} color="#8DFFD6" opacity={0.3} />}
      />
      <SpritePool name="weeds" width={96} height={240} maxScale={0.7} renderArt={() => <Weed />} />
      <SpritePool
        name="pebbles"
        width={130}
        height={74}
        maxScale={0.7}
        renderArt={() => <Pebbles />}
      />
    </>
  );
}

function FishSprite({ index, size }) {
  const colors = FISH_COLORS[index];
  const face = <Face scale={0.8} />;
  return (
    <Sprite name="fish" index={index} width={150} height={90} maxScale={1.3 * size}>
      <Sprite
        name="fishTails"
        index={index}
        width={78}
        height={54}
        art={<FishTail color={colors.finColor} />}
      />
      <Sprite
        name="fishSides"
        index={index}
        width={96}
        height={74}
        art={<FishBody {...colors} />}
      />
      <Sprite
        name="fishFronts"
        index={index}
        width={94}
        height={84}
        art={<FishFront {...colors} />}
      />
      <Sprite name="fishFaces" index={index} width={58} height={26} art={face} />
    </Sprite>
  );
}

// A border needs no bitmap, unlike an Svg. iOS draws it on the layer only if the view clips.
function Ring({ lineWidth, highContrast }) {
  const { originX, pointsPerUnit } = useCoordinates();
  const border = {
    borderRadius: originX,
    borderWidth: lineWidth * pointsPerUnit * (highContrast ? 1.3 : 1),
    borderColor: getRingColor(highContrast),
  };
  return <View className="absolute inset-0 overflow-hidden" style={border} />;
}

function PadSprite({ index, highContrast }) {
  const { size, notchDeg } = PADS[index];
  const art = <LilyPad notchDeg={notchDeg} highContrast={highContrast} />;
  return (
    <Sprite name="pads" index={index} width={122} height={122} maxScale={size} art={art}>
      {index < FLOWER_COUNT && (
        <Sprite
          name="flowers"
          index={index}
          width={60}
          height={60}
          maxScale={1.4}
          art={<WaterLily />}
        />
      )}
    </Sprite>
  );
}

export function RippleScene({ width, highContrast, motion }) {
  const splashDropCount = getParticleCount(motion, SPLASH_DROP_COUNT);
  return (
    <>
      <SceneBackground colors={WATER_COLORS} highContrast={highContrast} />
      {!highContrast && <PondBed />}
      {RING_POOLS.map(({ name, diameter, lineWidth }) => (
        <SpritePool
          key={name}
          name={name}
          width={diameter}
          height={diameter}
          renderChildren={() => <Ring lineWidth={lineWidth} highContrast={highContrast} />}
        />
      ))}
      {getFishLayouts(width).map(({ size }, index) => (
        <FishSprite key={index} index={index} size={size} />
      ))}
      {PADS.map((_, index) => (
        <PadSprite key={index} index={index} highContrast={highContrast} />
      ))}
      <SpritePool
        name="splashes"
        width={92}
        height={92}
        renderArt={() => <Splash count={splashDropCount} />}
      />
      <Sprite name="raindrops" width={24} height={40} art={<Drop />} />
    </>
  );
}

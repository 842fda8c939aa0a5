import { View } from 'react-native';
import { Ellipse } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { SpritePool } from '../engine/Sprite';
import { DriftingClouds } from '../shared/DriftingClouds';
import { AnimalSprite } from './AnimalSprite';
import { CAT } from './art/cat';
import { COW } from './art/cow';
import { DOG } from './art/dog';
import { DUCK } from './art/duck';
import { Backdrop } from './Backdrop';
import { getQuadrantLayout } from './layout.worklet';
import { CLOUDS } from './simulation.worklet';
import { SPECIES } from './species.worklet';

/** In the order of `SPECIES`. */
const ANIMAL_PARTS = [CAT, DOG, COW, DUCK];

function Shadow() {
  return <Ellipse rx={66} ry={10} fill={PLAY_COLORS.face} fillOpacity={0.13} />;
}

function Dividers() {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="absolute h-full w-1 bg-white" />
      <View className="h-1 w-full bg-white" />
    </View>
  );
}

export function AnimalsScene({ width, height, highContrast }) {
  const sceneSize = { width, height };
  const { scale } = getQuadrantLayout(sceneSize);

  return (
    <>
      {ANIMAL_PARTS.map((parts, index) => (
        <Backdrop
          key={index}
          index={index}
          parts={parts}
          sceneSize={sceneSize}
          highContrast={highContrast}
        />
      ))}
      {highContrast ? <Dividers /> : <DriftingClouds layouts={CLOUDS} />}
      <SpritePool
        name="shadows"
        width={136}
        height={24}
        maxScale={scale}
        renderArt={() => <Shadow />}
      />
      {ANIMAL_PARTS.map(({ Treat }, index) => (
        <SpritePool
          key={index}
          name={SPECIES[index].treatPool}
          width={64}
          height={52}
          renderArt={() => <Treat />}
        />
      ))}
      {ANIMAL_PARTS.map((parts, index) => (
        <AnimalSprite
          key={index}
          index={index}
          parts={parts}
          scale={scale}
          highContrast={highContrast}
        />
      ))}
    </>
  );
}

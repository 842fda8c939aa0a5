import { Path } from 'react-native-svg';
import { StillEyes } from '../../components/art/faceParts';
import { Mirrored, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { CAT } from './art/cat';
import { COW } from './art/cow';
import { DOG } from './art/dog';
import { DUCK } from './art/duck';
import { HEAD_ANCHOR, PENDANT_ANCHOR, SHOULDER_ANCHOR, TORSO_ANCHOR } from './layout.worklet';

const MEADOW_COLORS = ['#A9E9C8', '#8FDFB5'];
const HILLS_PATH = 'M-180 34Q-100 14 0 36Q100 16 180 30V66H-180Z';
const ANIMALS = [
  { parts: DOG, x: -141, y: 58, scale: 0.32 },
  { parts: DUCK, x: 142, y: 58, scale: 0.35 },
  { parts: CAT, x: -45, y: 80, rotationDeg: -6, scale: 0.55 },
  { parts: COW, x: 41, y: 80, rotationDeg: 5, scale: 0.55 },
];

function StillAnimal({ parts, highContrast }) {
  const { Torso, Arm, Pendant, Head, Ear, Face, Snout, earAnchor, eyes } = parts;
  return (
    <>
      <Transform {...TORSO_ANCHOR}>
        <Torso highContrast={highContrast} />
      </Transform>
      <Mirrored>
        <Transform {...SHOULDER_ANCHOR}>
          <Arm highContrast={highContrast} />
        </Transform>
      </Mirrored>
      <Transform {...PENDANT_ANCHOR}>
        <Pendant />
      </Transform>
      <Transform {...HEAD_ANCHOR}>
        <Head highContrast={highContrast} />
        <Mirrored>
          <Transform {...earAnchor}>
            <Ear highContrast={highContrast} />
          </Transform>
        </Mirrored>
        <Face />
        <StillEyes {...eyes} />
        <Snout highContrast={highContrast} />
      </Transform>
    </>
  );
}

export function AnimalsTileArt({ highContrast }) {
  return (
    <TileCanvas colors={MEADOW_COLORS} highContrast={highContrast}>
      {!highContrast && <Path d={HILLS_PATH} fill={COW.colors.ground} />}
      {ANIMALS.map(({ parts, ...transform }, index) => (
        <Transform key={index} {...transform}>
          <StillAnimal parts={parts} highContrast={highContrast} />
        </Transform>
      ))}
    </TileCanvas>
  );
}

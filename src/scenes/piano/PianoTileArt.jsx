import { OpenEyes, SmilingEyes, StillEyes } from '../../components/art/faceParts';
import { Instances, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import {
  BACKGROUND_COLORS,
  EYES,
  FaceBase,
  KeyBase,
  KeyCap,
  MOUTH_ANCHOR,
  MusicNote,
  SingingMouth,
  Smile,
} from './art';
import { KEY_NOTES } from './scale.worklet';

const KEY_SPACING = 33;
const KEY_WIDTH = 30;
const SINGING_KEY_INDEX = 3;
const NOTES = [
  { x: -126, y: 22, rotationDeg: -12, scale: 0.5 },
  { x: -148, y: -20, rotationDeg: -8, scale: 0.62 },
  { x: 152, y: 18, rotationDeg: 12, scale: 0.52 },
  { x: 131, y: -20, rotationDeg: 8, scale: 0.66 },
  { x: 82, y: -47, rotationDeg: 12, scale: 0.34 },
];

function TileKey({ keyIndex, highContrast }) {
  const isSinging = keyIndex === SINGING_KEY_INDEX;
  const Eyes = isSinging ? SmilingEyes : OpenEyes;
  // An outlined cap of this width would have no room for a face.
  const Cap = highContrast ? KeyBase : KeyCap;
  const keyProps = { keyIndex, highContrast, width: KEY_WIDTH, height: 100 - 9 * keyIndex };
  return (
    <>
      <Transform y={3}>
        <KeyBase {...keyProps} />
      </Transform>
      <Transform y={isSinging ? 1 : -2}>
        <Cap {...keyProps} />
        <Transform scale={0.275}>
          <FaceBase keyIndex={keyIndex} highContrast={highContrast} />
          <StillEyes Eyes={Eyes} {...EYES} />
          <Transform {...MOUTH_ANCHOR} scale={1.2}>
            {isSinging ? <SingingMouth /> : <Smile keyIndex={keyIndex} />}
          </Transform>
        </Transform>
      </Transform>
    </>
  );
}

export function PianoTileArt({ highContrast }) {
  return (
    <TileCanvas colors={BACKGROUND_COLORS} highContrast={highContrast}>
      {KEY_NOTES.map((note, keyIndex) => (
        <Transform key={note} x={(keyIndex - (KEY_NOTES.length - 1) / 2) * KEY_SPACING}>
          <TileKey keyIndex={keyIndex} highContrast={highContrast} />
        </Transform>
      ))}
      <Instances transforms={NOTES}>
        {index => <MusicNote shapeIndex={index} highContrast={highContrast} />}
      </Instances>
    </TileCanvas>
  );
}

import { SceneBackground } from '../engine/SceneBackground';
import { SpritePool } from '../engine/Sprite';
import { BACKGROUND_COLORS, MusicNote } from './art';
import { PianoKey } from './PianoKey';
import { KEY_NOTES } from './scale.worklet';
import { getRingsPerKey } from './simulation.worklet';

export function PianoScene({ width, height, highContrast, motion }) {
  return (
    <>
      <SceneBackground colors={BACKGROUND_COLORS} highContrast={highContrast} />
      {KEY_NOTES.map((note, keyIndex) => (
        <PianoKey
          key={note}
          keyIndex={keyIndex}
          sceneSize={{ width, height }}
          ringCount={getRingsPerKey(motion)}
          highContrast={highContrast}
        />
      ))}
      <SpritePool
        name="notes"
        width={60}
        height={72}
        renderArt={index => <MusicNote shapeIndex={index} highContrast={highContrast} />}
      />
    </>
  );
}

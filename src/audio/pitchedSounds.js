import { NOTE_HZ } from './notes';

/** Returns a sound of `synthesize(sampleRate, frequencyHz)` per note, named `namePrefix + note`. */
export function createPitchedSounds(notes, synthesize, namePrefix = '') {
  return Object.fromEntries(
    notes.map(note => [namePrefix + note, sampleRate => synthesize(sampleRate, NOTE_HZ[note])]),
  );
}

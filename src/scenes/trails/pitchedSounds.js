import { NOTE_HZ } from '../../audio/notes';

export function createPitchedSounds(namePrefix, notes, synthesize) {
  return Object.fromEntries(
    notes.map(note => [namePrefix + note, sampleRate => synthesize(sampleRate, NOTE_HZ[note])]),
  );
}

import { useEffect, useRef } from 'react';
import { synthesizeChime } from '../../audio/chime';
import { NOTE_HZ } from '../../audio/notes';
import { useAudioPlayer } from '../../context/AudioPlayerContext';

const SOUNDS = { note: sampleRate => synthesizeChime(sampleRate, [NOTE_HZ.G5]) };

/** Returns a function that plays one note at the `ceiling` that it is given. */
export function useSampleNote() {
  const player = useAudioPlayer();
  const channelRef = useRef(null);

  useEffect(() => () => channelRef.current?.close(), []);

  return async function playSampleNote(ceiling) {
    const previousChannel = channelRef.current;
    const channel = player.openChannel({ ceiling, sounds: SOUNDS });
    channelRef.current = channel;
    previousChannel?.close();
    await channel.ready;
    channel.playSound('note');
  };
}

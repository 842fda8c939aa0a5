import { useCallback, useEffect, useRef } from 'react';
import { useAudioPlayer } from '../../../context/AudioPlayerContext';

/** Synthesizes `sounds` on mount, and returns a stable function that plays one by name. */
export function useSceneSound({ sounds, ceiling }) {
  const player = useAudioPlayer();
  const channelRef = useRef(null);

  useEffect(() => {
    const channel = player.openChannel({ ceiling, sounds });
    channelRef.current = channel;
    return () => channel.close();
  }, [ceiling, player, sounds]);

  return useCallback(soundName => channelRef.current?.playSound(soundName), []);
}

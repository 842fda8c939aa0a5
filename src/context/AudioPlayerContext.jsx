import { createContext, useContext, useState } from 'react';
import { createAudioPlayer } from '../audio/player';
import { useServices } from './ServicesContext';

const AudioPlayerContext = createContext(null);

export function AudioPlayerProvider({ children }) {
  const services = useServices();
  const [player] = useState(() => createAudioPlayer(services));
  return <AudioPlayerContext value={player}>{children}</AudioPlayerContext>;
}

export function useAudioPlayer() {
  return useContext(AudioPlayerContext);
}

import { AudioContext, AudioManager } from 'react-native-audio-api';

export const audio = {
  createContext() {
    // 'ambient' obeys the silent switch and mixes with other apps' audio.
    AudioManager.setAudioSessionOptions({ iosCategory: 'ambient', iosMode: 'default' });
    return new AudioContext();
  },

  subscribeToInterruptions(listener) {
    // Android reports interruptions only to an app that requests audio focus. The default
    // request, 'gain', would stop another app's audio permanently.
    AudioManager.observeAudioInterruptions('gainTransientMayDuck');
    const subscription = AudioManager.addSystemEventListener('interruption', event =>
      listener(event.type === 'began'),
    );
    return () => {
      subscription.remove();
      AudioManager.observeAudioInterruptions(false);
    };
  },
};

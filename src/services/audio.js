// Importing the library throws if its native module is missing, so it loads inside the calls
// that the audio player guards.
function loadAudioApi() {
  return require('react-native-audio-api');
}

export const audio = {
  createContext() {
    const { AudioContext, AudioManager } = loadAudioApi();
    AudioManager.setAudioSessionOptions({ iosCategory: 'ambient', iosMode: 'default' });
    return new AudioContext();
  },

  subscribeToInterruptions(listener) {
    const { AudioManager } = loadAudioApi();
    AudioManager.observeAudioInterruptions(true);
    const subscription = AudioManager.addSystemEventListener('interruption', event =>
      listener(event.type === 'began'),
    );
    return () => {
      subscription.remove();
      AudioManager.observeAudioInterruptions(false);
    };
  },
};

import { AppState, Platform } from 'react-native';

function subscribeToAppState(listenersByEvent) {
  const subscriptions = Object.entries(listenersByEvent).map(([eventName, listener]) =>
    AppState.addEventListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export const lifecycle = {
  subscribeToForeground(listener) {
    return subscribeToAppState({ change: state => listener(state !== 'background') });
  },

  subscribeToFocus(listener) {
    if (Platform.OS === 'android') {
      return subscribeToAppState({ focus: () => listener(true), blur: () => listener(false) });
    }
    return subscribeToAppState({ change: state => listener(state === 'active') });
  },
};

import { BrowserDateTimeField } from './BrowserDateTimeField';
import { BrowserLinearGradient } from './BrowserLinearGradient';
import { createBackHandler } from './createBackHandler';
import { createBrowserStorage } from './createBrowserStorage';

function doNothing() {}

function subscribeToForeground(listener) {
  const handleChange = () => listener(document.visibilityState === 'visible');
  document.addEventListener('visibilitychange', handleChange);
  return () => document.removeEventListener('visibilitychange', handleChange);
}

export function createPreviewServices() {
  const storage = createBrowserStorage();
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    platform: new URLSearchParams(location.search).get('platform') ?? 'android',
    openStorage: () => storage,
    audio: { createContext: () => new AudioContext(), subscribeToInterruptions: () => doNothing },
    crypto: { getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) },
    lifecycle: { subscribeToForeground, subscribeToFocus: subscribeToForeground },
    systemBars: { hide: doNothing, show: doNothing },
    backHandler: createBackHandler(),
    keepAwake: { activate: doNothing, deactivate: doNothing },
    hideSplash: doNothing,
    openSecuritySettings: () => Promise.reject(new Error('A browser has no security settings')),
    uses24HourClock: () => !hour12,
    LinearGradient: BrowserLinearGradient,
    DateTimeField: BrowserDateTimeField,
  };
}

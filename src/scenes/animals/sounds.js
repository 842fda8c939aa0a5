import { synthesizeCall } from '../../audio/vocalTract';
import { CALLS } from './calls.worklet';

export const sounds = Object.fromEntries(
  Object.entries(CALLS).map(([name, call]) => [
    name,
    sampleRate => synthesizeCall(sampleRate, call),
  ]),
);

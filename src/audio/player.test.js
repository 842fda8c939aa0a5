import { createTestServices } from '../../test/createTestServices';
import { createAudioPlayer } from './player';

const SOUND_NAMES = Array.from({ length: 30 }, (_, index) => `sound${index}`);
const ONE_SECOND_SOUNDS = Object.fromEntries(
  SOUND_NAMES.map(name => [name, sampleRate => new Float32Array(sampleRate)]),
);

async function openTestChannel(contextOverrides) {
  const { services, phone } = createTestServices();
  const context = Object.assign(phone.audioContext, contextOverrides);
  const player = createAudioPlayer(services);
  const channel = player.openChannel({ ceiling: 0.5, sounds: ONE_SECOND_SOUNDS });
  await channel.ready;
  return { channel, context, phone, player, services };
}

test('ten simultaneous requests for one sound start one voice', async () => {
  const { channel, context } = await openTestChannel();

  for (let request = 0; request < 10; request++) {
    channel.playSound('sound0');
  }

  expect(context.sources).toHaveLength(1);
});

test('30 simultaneous sounds start ten voices', async () => {
  const { channel, context } = await openTestChannel();

  SOUND_NAMES.forEach(name => channel.playSound(name));

  expect(context.sources).toHaveLength(10);
});

test('a new sound replaces the oldest voice at the limit', async () => {
  const { channel, context } = await openTestChannel();
  SOUND_NAMES.forEach(name => channel.playSound(name));
  const stopOldestVoice = jest.spyOn(context.sources[0], 'stop');
  jest.advanceTimersByTime(500);

  channel.playSound('sound29');

  expect(stopOldestVoice).toHaveBeenCalledWith(0.53);
  expect(context.sources).toHaveLength(11);
});

test('disconnects a voice that has ended', async () => {
  const { channel, context } = await openTestChannel();
  channel.playSound('sound0');
  jest.advanceTimersByTime(1500);

  channel.playSound('sound1');

  expect(context.getConnectedSources()).toHaveLength(1);
});

test('a context that rejects resume() gets no voice', async () => {
  const { channel, context } = await openTestChannel({
    resume: () => Promise.reject(new Error('Simulated failure')),
  });

  await channel.playSound('sound0');

  expect(context.sources).toHaveLength(0);
});

test('a request resumes a context that the system suspended', async () => {
  const { channel, context } = await openTestChannel();
  context.state = 'suspended';

  await channel.playSound('sound0');

  expect(context.state).toBe('running');
});

describe.each([
  ['a loss of focus', (phone, isActive) => phone.setFocused(!isActive)],
  ['an interruption', (phone, isActive) => phone.setInterrupted(isActive)],
])('%s', (_title, setEventActive) => {
  test('stops the playing voices', async () => {
    const { channel, context, phone } = await openTestChannel();
    channel.playSound('sound0');

    setEventActive(phone, true);

    expect(context.getConnectedSources()).toHaveLength(0);
  });

  test('keeps repeated requests silent', async () => {
    const { channel, context, phone } = await openTestChannel();
    setEventActive(phone, true);

    await channel.playSound('sound0');
    await channel.playSound('sound1');

    expect(context.sources).toHaveLength(0);
  });

  test('allows sound again when it ends', async () => {
    const { channel, context, phone } = await openTestChannel();
    setEventActive(phone, true);

    setEventActive(phone, false);
    await jest.advanceTimersByTimeAsync(0);
    channel.playSound('sound0');

    expect(context.sources).toHaveLength(1);
  });
});

test('an interruption that ends without focus leaves the context suspended', async () => {
  const { context, phone } = await openTestChannel();
  phone.setInterrupted(true);
  phone.setFocused(false);

  phone.setInterrupted(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.state).toBe('suspended');
});

test('a closed channel starts no voice', async () => {
  const { channel, context } = await openTestChannel();

  channel.close();
  channel.playSound('sound0');

  expect(context.sources).toHaveLength(0);
});

test('closing the last channel suspends the context', async () => {
  const { channel, context } = await openTestChannel();

  channel.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(context.state).toBe('suspended');
});

test('later channels reuse the first context', async () => {
  const { channel, player, services } = await openTestChannel();
  channel.close();

  player.openChannel({ ceiling: 0.2, sounds: ONE_SECOND_SOUNDS });

  expect(services.audio.createContext).toHaveBeenCalledTimes(1);
});

function createNode(fields) {
  return {
    output: null,
    connect(node) {
      this.output = node;
    },
    disconnect() {
      this.output = null;
    },
    ...fields,
  };
}

/** Records the graph that the player builds, and renders nothing. Its clock follows `Date.now()`. */
export function createFakeAudioContext() {
  const createdAt = Date.now();
  const context = {
    state: 'suspended',
    sampleRate: 16_000,
    destination: createNode(),
    sources: [],
    limiters: [],
    get currentTime() {
      return (Date.now() - createdAt) / 1000;
    },
    getConnectedSources: () => context.sources.filter(source => source.output !== null),
    async resume() {
      context.state = 'running';
    },
    async suspend() {
      context.state = 'suspended';
    },
    createBuffer: (_channelCount, length, sampleRate) => ({
      duration: length / sampleRate,
      copyToChannel() {},
    }),
    createGain: () => createNode({ gain: { setValueAtTime() {}, linearRampToValueAtTime() {} } }),
    createWaveShaper() {
      context.limiters.push(createNode());
      return context.limiters.at(-1);
    },
    createBufferSource() {
      context.sources.push(createNode({ start() {}, stop() {} }));
      return context.sources.at(-1);
    },
  };
  return context;
}

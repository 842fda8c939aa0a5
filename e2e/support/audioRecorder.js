const SAMPLE_RATE = 48_000;

// Runs in the page. The app gets an offline context, which renders only when the test says so.
function replaceAudioContext({ durationS, sampleRate }) {
  window.AudioContext = class extends OfflineAudioContext {
    constructor() {
      super(1, durationS * sampleRate, sampleRate);
      window.recordedContext = this;
    }

    get state() {
      return 'running';
    }

    async resume() {}

    async suspend() {}

    continueRendering() {
      if (this.renderedBuffer) {
        super.resume();
      } else {
        this.renderedBuffer = this.startRendering();
      }
      return this.renderedBuffer;
    }

    renderFor(intervalS) {
      const suspension = super.suspend(this.currentTime + intervalS);
      this.continueRendering();
      return suspension;
    }
  };
}

async function renderPeaksPerSecond() {
  const buffer = await window.recordedContext.continueRendering();
  const peaks = new Array(buffer.duration).fill(0);
  buffer.getChannelData(0).forEach((sample, index) => {
    const second = Math.floor(index / buffer.sampleRate);
    peaks[second] = Math.max(peaks[second], Math.abs(sample));
  });
  return peaks;
}

/** Records `durationS` whole seconds of the app's real audio graph. Call it before the page opens. */
export async function createAudioRecorder(page, durationS) {
  await page.addInitScript(replaceAudioContext, { durationS, sampleRate: SAMPLE_RATE });
  return {
    renderFor: intervalMs =>
      page.evaluate(intervalS => window.recordedContext.renderFor(intervalS), intervalMs / 1000),
    /** Renders to the end, and returns the peak amplitude of each second. */
    getPeaks: () => page.evaluate(renderPeaksPerSecond),
  };
}

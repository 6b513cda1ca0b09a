import { expect, type Page } from '@playwright/test';

const SILENCE_DB = -200;
const AUDIBLE_DB = -60;
const RECENT_BLOCK_COUNT = 90;

interface AudioCapture {
  /** The mean square of each 128-sample block that the page has sent to the speakers. */
  blockPowers: number[];
  blockDurationSec: number;
}

declare global {
  interface Window {
    audioCapture: AudioCapture;
  }
}

const METER_WORKLET_SOURCE = `
  registerProcessor('output-meter', class extends AudioWorkletProcessor {
    powers = [];
    process([[samples = [0]]]) {
      this.powers.push(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
      if (this.powers.length === 4) this.port.postMessage(this.powers.splice(0));
      return true;
    }
  });`;

/**
 * Measures, on the audio thread, the signal of every gain node that the page connects to its
 * speakers. Call it before the page loads.
 */
export async function installAudioCapture(page: Page): Promise<void> {
  await page.addInitScript((workletSource) => {
    window.audioCapture = { blockPowers: [], blockDurationSec: 0 };

    async function attachMeter(node: AudioNode): Promise<void> {
      const workletUrl = URL.createObjectURL(
        new Blob([workletSource], { type: 'text/javascript' }),
      );
      await node.context.audioWorklet.addModule(workletUrl);
      const meter = new AudioWorkletNode(node.context, 'output-meter', { numberOfOutputs: 0 });
      meter.port.onmessage = ({ data }) => window.audioCapture.blockPowers.push(...data);
      window.audioCapture.blockDurationSec = 128 / node.context.sampleRate;
      node.connect(meter);
    }

    GainNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
      apply(connect, node: AudioNode, parameters: unknown[]) {
        if (parameters[0] instanceof AudioDestinationNode) void attachMeter(node);
        return Reflect.apply(connect, node, parameters);
      },
    });
  }, METER_WORKLET_SOURCE);
}

export function readAudioCapture(page: Page): Promise<AudioCapture> {
  return page.evaluate(() => window.audioCapture);
}

/** Returns the RMS level in dBFS of consecutive blocks. */
export function getLevelDb(blockPowers: readonly number[]): number {
  const totalPower = blockPowers.reduce((sum, power) => sum + power, 0);
  return totalPower === 0 ? SILENCE_DB : 10 * Math.log10(totalPower / blockPowers.length);
}

/** Returns the level of the last quarter of a second of output. */
async function getOutputLevelDb(page: Page): Promise<number> {
  return getLevelDb(
    await page.evaluate(
      (count) => window.audioCapture.blockPowers.slice(-count),
      RECENT_BLOCK_COUNT,
    ),
  );
}

export async function waitForAudibleOutput(page: Page): Promise<void> {
  await expect.poll(() => getOutputLevelDb(page), { intervals: [100] }).toBeGreaterThan(AUDIBLE_DB);
}

export async function waitForSilentOutput(page: Page): Promise<void> {
  await expect.poll(() => getOutputLevelDb(page), { intervals: [100] }).toBe(SILENCE_DB);
}

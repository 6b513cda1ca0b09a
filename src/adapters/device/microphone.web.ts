import { ANALYSIS_SAMPLE_RATE, FRAME_SAMPLE_COUNT } from '../../domain/cry/frames';
import type { Microphone } from '../../ports/microphone';
import { closeAudioStream, openAudioStream } from './browserAudioStream';

const PROCESSOR_NAME = 'microphone-capture';

/** Runs on the audio thread and batches its 128-sample blocks into one message per frame. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Float32Array(${FRAME_SAMPLE_COUNT});
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = sample;
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(moduleUrl);
  } finally {
    URL.revokeObjectURL(moduleUrl);
  }
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

export function createMicrophone(): Microphone {
  let stream: MediaStream | null = null;
  let context: AudioContext | null = null;

  async function close(): Promise<void> {
    const closingContext = context;
    if (stream) closeAudioStream(stream);
    stream = null;
    context = null;
    await closingContext?.close();
  }

  return {
    async open(onBuffer) {
      try {
        stream = await openAudioStream();
        context = new AudioContext({ sampleRate: ANALYSIS_SAMPLE_RATE, latencyHint: 'playback' });
        const captureNode = await createCaptureNode(context);
        captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
          onBuffer({ samples: data, sampleRate: ANALYSIS_SAMPLE_RATE });
        context.createMediaStreamSource(stream).connect(captureNode);
      } catch (error) {
        await close();
        throw error;
      }
    },
    close,
  };
}

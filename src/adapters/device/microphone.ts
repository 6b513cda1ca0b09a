import { AudioModule, type AudioStream, type AudioStreamBuffer } from 'expo-audio';

import { ANALYSIS_SAMPLE_RATE } from '../../domain/cry/frames';
import type { Microphone, MicrophoneBuffer } from '../../ports/microphone';

function toMicrophoneBuffer({ data, sampleRate, channels }: AudioStreamBuffer): MicrophoneBuffer {
  const samples = new Float32Array(data);
  // When iOS cannot convert to mono, it delivers the hardware's planar format, first channel first.
  return { samples: samples.subarray(0, samples.length / channels), sampleRate };
}

export function createMicrophone(): Microphone {
  let stream: AudioStream | null = null;
  let subscription: { remove(): void } | null = null;

  async function close(): Promise<void> {
    const closingStream = stream;
    stream = null;
    subscription?.remove();
    subscription = null;
    closingStream?.stop();
    closingStream?.release();
  }

  return {
    async open(onBuffer) {
      stream = new AudioModule.AudioStream({
        sampleRate: ANALYSIS_SAMPLE_RATE,
        channels: 1,
        encoding: 'float32',
      });
      stream.addListener('audioStreamBuffer', (buffer) => onBuffer(toMicrophoneBuffer(buffer)));
      try {
        await stream.start();
      } catch (error) {
        await close();
        throw error;
      }
    },
    close,
  };
}

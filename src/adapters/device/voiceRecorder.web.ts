import { measureLevelDb } from '../../domain/cry/frames';
import type { ActiveRecording, VoiceRecorder } from '../../ports/voiceRecorder';
import { closeAudioStream, openAudioStream } from './browserAudioStream';

function recordStream(
  stream: MediaStream,
  createTakeUri: (audio: Blob) => string,
): ActiveRecording {
  const recorder = new MediaRecorder(stream);
  const audio = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  recorder.start();
  const startedAt = performance.now();

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      return {
        isRecording: recorder.state === 'recording',
        durationMs: performance.now() - startedAt,
        levelDb: measureLevelDb(samples),
      };
    },
    async stop() {
      recorder.stop();
      closeAudioStream(stream);
      await context.close();
      return createTakeUri(await audio);
    },
  };
}

export function createVoiceRecorder(): VoiceRecorder {
  const takeUris: string[] = [];

  function createTakeUri(audio: Blob): string {
    const uri = URL.createObjectURL(audio);
    takeUris.push(uri);
    return uri;
  }

  return {
    async start() {
      const stream = await openAudioStream();
      try {
        return recordStream(stream, createTakeUri);
      } catch (error) {
        closeAudioStream(stream);
        throw error;
      }
    },
    removeTakes: async () => takeUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
  };
}

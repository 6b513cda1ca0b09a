import { measureLevelDb } from '../../domain/cry/frames';
import type { ActiveRecording, VoiceRecorder } from '../../ports/voiceRecorder';

/** The browser's voice processing treats a sung note as noise and fades it out. */
const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  channelCount: 1,
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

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
      stopTracks(stream);
      await context.close();
      return createTakeUri(await audio);
    },
  };
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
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
      const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
      try {
        return recordStream(stream, createTakeUri);
      } catch (error) {
        stopTracks(stream);
        throw error;
      }
    },
    removeTakes: async () => takeUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
  };
}

/**
 * Opens the browser's microphone with voice processing off, because that processing levels out
 * loudness and suppresses sustained notes.
 */
export function openAudioStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      channelCount: 1,
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });
}

export function closeAudioStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

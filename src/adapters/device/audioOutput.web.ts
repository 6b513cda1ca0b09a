import { Asset } from 'expo-asset';

import type { AudioOutput, AudioOutputStatus, AudioSource } from '../../ports/audioOutput';
import { SOUND_ASSETS } from './soundAssets';

/** A decoded minute takes about 11 MB. */
const MAX_CACHED_BUFFER_COUNT = 3;
/** Smooths the steps between gain updates. */
const GAIN_TIME_CONSTANT_SEC = 0.01;

function getSourceUri(source: AudioSource): string {
  return source.kind === 'builtin' ? Asset.fromModule(SOUND_ASSETS[source.id]).uri : source.uri;
}

/** Uses Web Audio, because a looping media element leaves a gap at the seam. */
export function createAudioOutput(): AudioOutput {
  const listeners = new Set<(status: AudioOutputStatus) => void>();
  let graph: { context: AudioContext; gainNode: GainNode } | null = null;
  let cachedBuffers: { uri: string; buffer: AudioBuffer }[] = [];
  let loadedTrack: AudioBufferSourceOptions | null = null;
  let sourceNode: AudioBufferSourceNode | null = null;
  let latestLoadId = 0;

  function emitStatus(status: AudioOutputStatus): void {
    if (sourceNode) listeners.forEach((listener) => listener(status));
  }

  function getGraph(): NonNullable<typeof graph> {
    if (graph) return graph;
    const context = new AudioContext();
    const gainNode = new GainNode(context, { gain: 0 });
    gainNode.connect(context.destination);
    context.onstatechange = () => emitStatus(context.state === 'running' ? 'playing' : 'paused');
    graph = { context, gainNode };
    return graph;
  }

  async function decodeFile(uri: string): Promise<AudioBuffer> {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`Request for ${uri} returned status ${response.status}`);
    return getGraph().context.decodeAudioData(await response.arrayBuffer());
  }

  async function getBuffer(uri: string): Promise<AudioBuffer> {
    const buffer =
      cachedBuffers.find((entry) => entry.uri === uri)?.buffer ?? (await decodeFile(uri));
    const otherBuffers = cachedBuffers.filter((entry) => entry.uri !== uri);
    cachedBuffers = [{ uri, buffer }, ...otherBuffers].slice(0, MAX_CACHED_BUFFER_COUNT);
    return buffer;
  }

  function stop(): void {
    latestLoadId++;
    loadedTrack = null;
    if (!sourceNode) return;
    sourceNode.onended = null;
    sourceNode.stop();
    sourceNode.disconnect();
    sourceNode = null;
  }

  return {
    async load({ source, isLooping }) {
      stop();
      const loadId = latestLoadId;
      const [buffer] = await Promise.all([
        getBuffer(getSourceUri(source)),
        getGraph().context.resume(),
      ]);
      if (loadId === latestLoadId) loadedTrack = { buffer, loop: isLooping };
    },
    play() {
      if (!loadedTrack) throw new Error('play was called without a loaded track');
      const { context, gainNode } = getGraph();
      sourceNode = new AudioBufferSourceNode(context, loadedTrack);
      sourceNode.onended = () => emitStatus('finished');
      sourceNode.connect(gainNode);
      sourceNode.start();
    },
    setGain(gain) {
      graph?.gainNode.gain.setTargetAtTime(gain, graph.context.currentTime, GAIN_TIME_CONSTANT_SEC);
    },
    stop,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import type { Tone } from '../../../constants/tokens';

/** The subject of a scene is centred in its top 84 px; the ground below carries the caption. */
export const SCENE_WIDTH = 200;
export const SCENE_HEIGHT = 300;

interface SceneLayer {
  path: string;
  opacity: number;
  /** When given, `path` is stroked instead of filled. */
  strokeWidth?: number;
  /** Defaults to the scene's tone. */
  tone?: Tone;
}

export interface Scene {
  tone: Tone;
  /** Drawn in order. */
  layers: Record<string, SceneLayer>;
}

type Shape = readonly [centerX: number, centerY: number, radius: number];

/** Closes `horizon`, a path from the left edge to the right edge, along the bottom of the scene. */
export function drawGround(horizon: string): string {
  return `${horizon}V${SCENE_HEIGHT}H0z`;
}

export function drawCircles(...circles: Shape[]): string {
  return circles
    .map(([x, y, radius]) => {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
    })
    .join('');
}

/** Four-pointed stars. */
export function drawSparkles(...sparkles: Shape[]): string {
  return sparkles
    .map(([x, y, radius]) => {
      const curve = `Q${x} ${y}`;
      return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`;
    })
    .join('');
}

/** An eighth note whose stem starts at (`x`, `y`). */
export function drawNote(x: number, y: number): string {
  return `M${x} ${y}h1.6q1 3 5 4v2.6q-3 -.4 -5 -2.4v8.8a3.2 3.2 0 1 1 -1.6 -2.8z`;
}

import type { FrameAnalysis, FrameVerdict } from '../cry/cryDetector';
import { FRAMES_PER_SECOND } from '../cry/frames';
import { RECOGNISER_LOUD_FRAME_COUNT } from '../cry/sensitivity';

export const METER_FRAME_COUNT = 6 * FRAMES_PER_SECOND;

/** A verdict stays on the screen this long, so that it can be read. */
const VERDICT_HOLD_FRAME_COUNT = 2 * FRAMES_PER_SECOND;
const VERDICTS_BY_PRIORITY: readonly FrameVerdict[] = ['crying', 'notCrying', 'loud'];

/** The most recent frames, oldest first. They hold levels and verdicts, never samples. */
export type RoomLevels = readonly FrameAnalysis[];

export function appendFrames(levels: RoomLevels, frames: readonly FrameAnalysis[]): RoomLevels {
  return [...levels, ...frames].slice(-METER_FRAME_COUNT);
}

export function getRoomVerdict(levels: RoomLevels): FrameVerdict {
  const recentVerdicts = levels.slice(-VERDICT_HOLD_FRAME_COUNT).map((frame) => frame.verdict);
  return VERDICTS_BY_PRIORITY.find((verdict) => recentVerdicts.includes(verdict)) ?? 'quiet';
}

/** True when the room was above the threshold for longer than a knock or a tap on the screen. */
export function hasSustainedSound(levels: RoomLevels): boolean {
  return (
    levels.filter((frame) => frame.levelDb > frame.thresholdDb).length >=
    RECOGNISER_LOUD_FRAME_COUNT
  );
}

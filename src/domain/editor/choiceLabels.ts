import type { BreastSide, DiaperKind } from '../events/careEvent';

export const BREAST_SIDE_LABELS: Record<BreastSide, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both',
};

export const DIAPER_KIND_LABELS: Record<DiaperKind, string> = {
  wet: 'Wet',
  dirty: 'Dirty',
  mixed: 'Mixed',
  dry: 'Dry',
};

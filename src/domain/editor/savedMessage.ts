import { type EventContent, getActiveDuration } from '../events/careEvent';
import { EVENT_KIND_LABELS, getEventKind } from '../events/eventKinds';
import { formatDuration } from '../time/duration';
import { formatVolume, type VolumeUnit } from '../units/volume';
import { DIAPER_KIND_LABELS } from './choiceLabels';

/** Returns the one value that best identifies `content`: "120 ml", "Wet", "20 min". */
export function formatMainValue(content: EventContent, unit: VolumeUnit): string | null {
  if (content.amountMl !== null) return formatVolume(content.amountMl, unit);
  if (content.diaperKind !== null) return DIAPER_KIND_LABELS[content.diaperKind];
  if (content.endAt !== null) return formatDuration(getActiveDuration(content));
  return content.medicineName;
}

export function formatSavedMessage(content: EventContent, unit: VolumeUnit): string {
  const label =
    content.type === 'doctor' ? 'Doctor’s visit' : EVENT_KIND_LABELS[getEventKind(content)];
  const mainValue = formatMainValue(content, unit);
  return mainValue === null ? `${label} saved` : `${label} saved · ${mainValue}`;
}

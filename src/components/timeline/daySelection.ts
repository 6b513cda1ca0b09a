import type { DayKey } from '../../domain/time/calendarDay';

export interface DaySelection {
  selectedDay: DayKey;
  today: DayKey;
  onSelect: (day: DayKey) => void;
}

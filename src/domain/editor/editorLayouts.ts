import type { EventKind } from '../events/eventKinds';
import type { EditorTextField } from './editorValues';

export type EditorSection = 'times' | 'amount' | 'side' | 'diaper' | 'medicine' | 'growth' | 'note';

interface EditorLayout {
  /** From top to bottom. */
  sections: readonly EditorSection[];
  notePlaceholder?: string;
  offersRecentNotes?: boolean;
  /** At least one of `fields` must be filled in; `message` appears beside the first. */
  required?: { fields: readonly EditorTextField[]; message: string };
  mayStartInFuture?: boolean;
}

const BASIC_LAYOUT: EditorLayout = { sections: ['times', 'note'] };

const BOTTLE_LAYOUT: EditorLayout = {
  sections: ['amount', 'times', 'note'],
  required: { fields: ['amount'], message: 'Enter the amount.' },
};

export const EDITOR_LAYOUTS: Record<EventKind, EditorLayout> = {
  nursing: { sections: ['times', 'side', 'note'] },
  formula: BOTTLE_LAYOUT,
  pumpedMilk: BOTTLE_LAYOUT,
  sleep: BASIC_LAYOUT,
  diaper: { sections: ['times', 'diaper', 'note'] },
  medication: {
    sections: ['medicine', 'times', 'note'],
    required: { fields: ['medicineName'], message: 'Enter the name of the medicine.' },
  },
  pumping: { sections: ['amount', 'times', 'side', 'note'] },
  weaning: {
    ...BASIC_LAYOUT,
    notePlaceholder: 'What was served, and how did it go?',
    offersRecentNotes: true,
  },
  snack: { ...BASIC_LAYOUT, notePlaceholder: 'What was the snack?', offersRecentNotes: true },
  tummyTime: BASIC_LAYOUT,
  play: BASIC_LAYOUT,
  bath: BASIC_LAYOUT,
  development: {
    sections: ['note', 'growth', 'times'],
    notePlaceholder: 'A first smile, a new tooth, a new word',
    required: {
      fields: ['note', 'weightKg', 'weightOunces', 'lengthCm', 'headCm'],
      message: 'Write a note or enter a measurement.',
    },
  },
  doctor: {
    ...BASIC_LAYOUT,
    notePlaceholder: 'Questions to ask, or what the doctor said',
    mayStartInFuture: true,
  },
  memo: {
    sections: ['note', 'times'],
    notePlaceholder: 'Anything worth remembering',
    required: { fields: ['note'], message: 'Write a note first.' },
  },
};

export function hasSection(kind: EventKind, section: EditorSection): boolean {
  return EDITOR_LAYOUTS[kind].sections.includes(section);
}

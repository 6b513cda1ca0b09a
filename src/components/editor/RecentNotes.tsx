import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRecentEvents } from '../../context/events';
import { listRecentNotes } from '../../domain/editor/recentNotes';
import type { EventType } from '../../domain/events/careEvent';
import { Chip } from '../../ui/Chip';

interface RecentNotesProps {
  type: EventType;
  onSelect: (note: string) => void;
}

export function RecentNotes({ type, onSelect }: RecentNotesProps): ReactElement | null {
  const notes = listRecentNotes(useRecentEvents(), type);
  if (notes.length === 0) return null;
  return (
    <View role="group" aria-label="Recent notes" className="flex-row flex-wrap gap-2">
      {notes.map((note) => (
        <Chip key={note} label={note} className="max-w-full" onPress={() => onSelect(note)} />
      ))}
    </View>
  );
}

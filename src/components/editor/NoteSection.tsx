import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { cleanText } from '../../domain/editor/editedContent';
import { EDITOR_LAYOUTS } from '../../domain/editor/editorLayouts';
import { EVENT_LIMITS } from '../../domain/events/eventLimits';
import { countCharacters } from '../../domain/text/textLength';
import { Card } from '../../ui/Card';
import { FormTextField } from '../common/FormTextField';
import { RecentNotes } from './RecentNotes';
import type { SectionProps } from './sectionProps';

const COUNTER_THRESHOLD = 0.8 * EVENT_LIMITS.maxNoteLength;

export function NoteSection({ editor: { source, form } }: SectionProps): ReactElement {
  const { notePlaceholder, offersRecentNotes } = EDITOR_LAYOUTS[source.kind];
  const length = countCharacters(cleanText(useWatch({ control: form.control, name: 'note' })));
  return (
    <Card className="gap-3">
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        multiline
        placeholder={notePlaceholder ?? 'Add a note'}
        hint={
          length < COUNTER_THRESHOLD
            ? undefined
            : `${length} of ${EVENT_LIMITS.maxNoteLength} characters`
        }
        style={{ minHeight: notePlaceholder ? 112 : 64 }}
      />
      {offersRecentNotes && length === 0 && (
        <RecentNotes
          type={source.content.type}
          onSelect={(note) => form.setValue('note', note, { shouldDirty: true })}
        />
      )}
    </Card>
  );
}

import { type ComponentType, type ReactElement, useState } from 'react';

import { useActiveBaby, useAuthorNames } from '../../context/activeBaby';
import { useStopwatch } from '../../context/stopwatch';
import { EDITOR_LAYOUTS, type EditorSection } from '../../domain/editor/editorLayouts';
import type { EditorSource } from '../../domain/editor/editorSource';
import { EVENT_KIND_LABELS } from '../../domain/events/eventKinds';
import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { IconButton } from '../../ui/Button';
import { Screen } from '../common/Screen';
import { AmountSection } from './AmountSection';
import { DiaperSection } from './DiaperSection';
import { EditorFooter } from './EditorFooter';
import { DuplicateNotice, ForgottenNotice } from './EditorNotices';
import { GrowthSection } from './GrowthSection';
import { MedicineSection } from './MedicineSection';
import { NoteSection } from './NoteSection';
import type { SectionProps } from './sectionProps';
import { SideSection } from './SideSection';
import { TimesSection } from './TimesSection';
import { useEditorActions } from './useEditorActions';
import { useEditorTiming } from './useEditorTiming';
import { useEventEditor } from './useEventEditor';

const SECTION_COMPONENTS: Record<EditorSection, ComponentType<SectionProps>> = {
  times: TimesSection,
  amount: AmountSection,
  side: SideSection,
  diaper: DiaperSection,
  medicine: MedicineSection,
  growth: GrowthSection,
  note: NoteSection,
};

export function EventForm({ source }: { source: EditorSource }): ReactElement {
  const { baby } = useActiveBaby();
  const getAuthorName = useAuthorNames();
  const babyStopwatch = useStopwatch();
  // Saving clears the stopwatch. This copy keeps the screen unchanged while it closes.
  const [closingStopwatch, setClosingStopwatch] = useState<Stopwatch | null>(null);
  const stopwatch =
    closingStopwatch ?? (babyStopwatch?.kind === source.stopwatchKind ? babyStopwatch : null);
  const editor = useEventEditor(source, stopwatch);
  const timing = useEditorTiming(editor);
  const actions = useEditorActions(editor, (isClosing) =>
    setClosingStopwatch(isClosing ? stopwatch : null),
  );

  return (
    <Screen
      title={EVENT_KIND_LABELS[source.kind]}
      subtitle={
        source.createdBy === null ? baby.name : `Logged by ${getAuthorName(source.createdBy)}`
      }
      actions={
        editor.isSaved && (
          <IconButton
            icon="trash-outline"
            label="Delete"
            onPress={() => void actions.deleteEvent()}
          />
        )
      }
      footer={
        <EditorFooter
          editor={editor}
          timing={timing}
          onSave={() => void actions.saveEvent()}
          onDiscard={() => void actions.discardStopwatch()}
        />
      }
    >
      {stopwatch && <ForgottenNotice stopwatch={stopwatch} timing={timing} />}
      {!editor.isSaved && <DuplicateNotice type={source.content.type} />}
      {EDITOR_LAYOUTS[source.kind].sections.map((section) => {
        const Section = SECTION_COMPONENTS[section];
        return <Section key={section} editor={editor} timing={timing} />;
      })}
    </Screen>
  );
}

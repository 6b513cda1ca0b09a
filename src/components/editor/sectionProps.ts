import type { EditorTiming } from './useEditorTiming';
import type { EventEditor } from './useEventEditor';

export interface SectionProps {
  editor: EventEditor;
  timing: EditorTiming;
}

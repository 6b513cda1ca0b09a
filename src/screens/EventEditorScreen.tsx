import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '../components/common/Screen';
import { EventForm } from '../components/editor/EventForm';
import { useActiveBaby } from '../context/activeBaby';
import { usePorts } from '../context/app';
import {
  createNewEventSource,
  createSavedEventSource,
  type EditorSource,
} from '../domain/editor/editorSource';
import { EmptyState } from '../ui/EmptyState';
import { hideConfirmationToast } from '../ui/toast';

type EditorParams = ReactNavigation.RootParamList['EventEditor'];

export function EventEditorScreen({
  route: { params },
}: StaticScreenProps<EditorParams>): ReactElement {
  const { clock, createId } = usePorts();
  const { eventLog, stopwatch } = useActiveBaby().services;

  const [source] = useState((): EditorSource | undefined => {
    if ('eventId' in params) {
      const event = eventLog.findEvent(params.eventId);
      return event && !event.deleted ? createSavedEventSource(event) : undefined;
    }
    return createNewEventSource(params, {
      eventId: createId(),
      recentEvents: eventLog.recentEvents.getState(),
      stopwatch: stopwatch.store.getState(),
      now: clock.getTime(),
    });
  });

  // The previous record's Undo would lie just above this one's Save.
  useEffect(hideConfirmationToast, []);

  if (source) return <EventForm source={source} />;
  return (
    <Screen title="Record">
      <EmptyState
        icon={SearchX}
        title="This record is gone"
        message="Someone in your family has deleted it."
      />
    </Screen>
  );
}

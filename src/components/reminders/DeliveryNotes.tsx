import type { ReactElement } from 'react';

import { APP_NAME } from '../../constants/branding';
import { usePorts } from '../../context/app';
import { RowGroup } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { Footnote } from '../../ui/Footnote';
import { reportFailure } from '../../ui/toast';

/** What this platform needs in order to deliver reminders on time. */
export function DeliveryNotes(): ReactElement {
  const { firesWhileClosed, openExactAlarmSettings } = usePorts().notifier;
  return (
    <>
      {openExactAlarmSettings && (
        <RowGroup>
          <FieldRow
            icon="alarm-outline"
            label="Alarms and reminders"
            hint={`Allow this for ${APP_NAME}, or Android may deliver reminders late.`}
            onPress={() => reportFailure(openExactAlarmSettings(), 'Settings could not be opened.')}
          />
        </RowGroup>
      )}
      <Footnote icon="person-outline">
        These settings are yours. Everyone in the family chooses their own.
      </Footnote>
      {firesWhileClosed ? (
        <Footnote icon="people-outline">
          With the app closed, this phone may not know that someone else gave a dose. Tap the
          reminder to check before you give one.
        </Footnote>
      ) : (
        <Footnote icon="globe-outline">
          In a browser, reminders arrive only while this page is open.
        </Footnote>
      )}
    </>
  );
}

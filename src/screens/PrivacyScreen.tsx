import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import Ear from 'lucide-react-native/icons/ear';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { FactRow } from '../components/settings/FactRow';
import { RowGroup } from '../ui/Card';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <RowGroup title="Stays on this phone">
        <FactRow
          icon={Ear}
          tone="sleep"
          title="What the cry monitor hears"
          text="Sound is checked on this phone and discarded. None of it is saved or sent."
        />
        <FactRow
          icon={Mic}
          tone="sleep"
          title="Your voice recordings"
          text="They are never uploaded, and your family cannot hear them on their phones."
        />
      </RowGroup>
      <RowGroup title="Stored online">
        <FactRow
          icon={Users}
          tone="diaper"
          title="Your baby’s profile and records"
          text="They are shared only with the people the owner invites. They see your name, but not your email address."
        />
        <FactRow
          icon={Cloud}
          tone="diaper"
          title="Where it is kept"
          text="Your account and the records are stored with Google Firebase and travel over an encrypted connection."
        />
      </RowGroup>
      <RowGroup title="Your choices">
        <FactRow
          icon={Bell}
          tone="feed"
          title="Permissions are optional"
          text="The microphone is used only to listen for crying and to record your voice. Notifications show reminders and what is running."
        />
        <FactRow
          icon={EyeOff}
          tone="feed"
          title="No ads, no tracking"
          text="The app contains no advertising and no analytics."
        />
        <FactRow
          icon={Eraser}
          tone="feed"
          title="Delete whenever you like"
          text="A record you delete is erased from the server after 30 days. The owner can delete a baby under “Baby profile”. “Delete my data” removes your account."
        />
      </RowGroup>
    </Screen>
  );
}

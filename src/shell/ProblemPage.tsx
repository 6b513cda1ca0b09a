import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { ScreenLayout } from '../ui/ScreenLayout';

/** Stands in for a screen, or for the whole app, that cannot be shown. `children` are the ways out. */
export function ProblemPage({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  return (
    <ScreenLayout footer={children}>
      <View role="alert" className="grow justify-center">
        <EmptyState icon={CloudMoon} title={title} message={message} />
      </View>
    </ScreenLayout>
  );
}

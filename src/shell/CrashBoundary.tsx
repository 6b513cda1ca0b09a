import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { ProblemPage } from './ProblemPage';

interface CrashBoundaryProps extends PropsWithChildren {
  navigation?: { canGoBack: () => boolean; goBack: () => void };
}

/** Services live outside React, so a rendering error loses neither the stopwatch nor the queue. */
export function CrashBoundary({ navigation, children }: CrashBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ProblemPage
          title="This screen ran into a problem"
          message="Your records and your stopwatch are safe."
        >
          <Button variant="filled" label="Try again" onPress={() => resetErrorBoundary()} />
          {navigation?.canGoBack() && (
            <Button label="Go back" onPress={() => navigation.goBack()} />
          )}
        </ProblemPage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** The `screenLayout` of a navigator. */
export function renderInCrashBoundary({ navigation, children }: CrashBoundaryProps): ReactElement {
  return <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;
}

import '../../global.css';

import type { ComponentType, ReactElement } from 'react';

import { AppFrame } from './AppFrame';
import { ProblemPage } from './ProblemPage';

export function createUnconfiguredApp(missingSettings: readonly string[]): ComponentType {
  return function UnconfiguredApp(): ReactElement {
    return (
      <AppFrame>
        <ProblemPage
          title="Firebase settings are missing"
          message={`This build has no ${missingSettings.join(', ')}. Set them as docs/releasing.md describes and build again.`}
        />
      </AppFrame>
    );
  };
}

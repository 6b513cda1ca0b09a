import type { ReactElement } from 'react';

import { usePorts } from '../../context/app';
import { useSession } from '../../context/session';
import { SIGN_IN_METHOD_NAMES } from '../../domain/account/user';
import type { SocialTokenProvider } from '../../ports/socialTokenProvider';
import { RequestButton } from '../request/RequestButton';
import { useServerAction } from '../request/useServerAction';

function ProviderButton({ provider }: { provider: SocialTokenProvider }): ReactElement {
  const session = useSession();
  const action = useServerAction();
  return (
    <RequestButton
      action={action}
      variant="outlined"
      icon={`logo-${provider.method}`}
      label={`Continue with ${SIGN_IN_METHOD_NAMES[provider.method]}`}
      onPress={() => action.runRequest(() => session.signInWithProvider(provider))}
    />
  );
}

export function SocialSignInButtons(): ReactElement {
  const { socialTokenProviders } = usePorts();
  return (
    <>
      {socialTokenProviders.map((provider) => (
        <ProviderButton key={provider.method} provider={provider} />
      ))}
    </>
  );
}

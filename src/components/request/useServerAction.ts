import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePorts } from '../../context/app';
import { RequestError } from '../../domain/account/requestError';
import { RefusalError } from '../../domain/server/refusal';
import { SECOND_MS } from '../../domain/time/units';

const SLOW_REQUEST_MS = 8 * SECOND_MS;

type RequestState =
  | { status: 'idle' | 'pending' | 'slow' }
  | { status: 'failed'; message: string; isRetryable: boolean };

export interface ServerAction {
  state: RequestState;
  /** Tracks `request` in `state` and never rejects. A later call supersedes an earlier one. */
  runRequest: (request: () => Promise<unknown>) => Promise<void>;
}

function toFailedState(error: unknown): RequestState {
  if (error instanceof RequestError || error instanceof RefusalError) {
    return {
      status: 'failed',
      message: error.message,
      isRetryable: error.reason === 'unreachable',
    };
  }
  console.warn('A request failed unexpectedly:', error);
  return {
    status: 'failed',
    message: 'Something went wrong. Please try again.',
    isRetryable: true,
  };
}

export function canRetry(state: RequestState): boolean {
  return state.status === 'slow' || (state.status === 'failed' && state.isRetryable);
}

export function useServerAction(): ServerAction {
  const { clock } = usePorts();
  const [state, setState] = useState<RequestState>({ status: 'idle' });
  const attemptCount = useRef(0);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    attemptCount.current += 1;
    const attempt = attemptCount.current;
    function setStateIfLatest(nextState: RequestState): void {
      if (attempt === attemptCount.current) setState(nextState);
    }

    Keyboard.dismiss();
    setState({ status: 'pending' });
    const cancelTimer = clock.setTimer(() => setStateIfLatest({ status: 'slow' }), SLOW_REQUEST_MS);
    try {
      await request();
      setStateIfLatest({ status: 'idle' });
    } catch (error) {
      setStateIfLatest(toFailedState(error));
    } finally {
      cancelTimer();
    }
  }

  return { state, runRequest };
}

import { useEffect, useState } from 'react';
import type { AppContext } from '@/application/AppContext';
import { createAppContext } from '@/application/createAppContext';
import type { Services } from '@/services/Services';

type LaunchState =
  | { status: 'pending' }
  | { status: 'ready'; context: AppContext }
  | { status: 'failed'; error: unknown };

export function useLaunch(services: Services) {
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'pending' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    createAppContext(services).then(
      (context) => setLaunchState({ status: 'ready', context }),
      (error: unknown) => {
        services.logError(error);
        setLaunchState({ status: 'failed', error });
      },
    );
  }, [services, attemptCount]);

  return { launchState, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}

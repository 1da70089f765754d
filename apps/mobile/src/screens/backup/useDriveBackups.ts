import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { listDriveBackups } from '@/application/backup/driveOperations';
import { useAppContext } from '@/hooks/useAppContext';
import type { StoredBackup } from '@/services/BackupStore';

export type DriveBackups = StoredBackup[] | 'loading' | 'failed';

/** Holds the list of backups on Drive. It loads on mount when `isSignedIn`, and on request. */
export function useDriveBackups(isSignedIn: boolean, onError: (error: unknown) => void) {
  const context = useAppContext();
  const [backups, setBackups] = useState<DriveBackups>('loading');
  const latestRequestRef = useRef<Promise<StoredBackup[]>>(null);

  function requestBackups(): Promise<StoredBackup[]> {
    const request = listDriveBackups(context);
    latestRequestRef.current = request;
    void request
      .catch(() => 'failed' as const)
      .then((result) => {
        if (latestRequestRef.current === request) setBackups(result);
      });
    return request;
  }

  function reloadBackups(): Promise<StoredBackup[]> {
    setBackups('loading');
    return requestBackups();
  }

  const handleMount = useEffectEvent(() => {
    if (isSignedIn) requestBackups().catch(onError);
  });
  useEffect(() => handleMount(), []);

  return { backups, reloadBackups };
}

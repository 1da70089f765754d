import { useToast } from '@trisplit/ui';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { BackupProgress, ProgressListener } from '@/application/backup/BackupProgress';
import { useAppContext } from '@/hooks/useAppContext';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeBackupError } from '@/i18n/describeBackupError';

/** Waiting for a frame after every report would take longer than a small backup does. */
const PAINT_INTERVAL_MS = 100;

export type BackupTask = ReturnType<typeof useBackupTask>;

/** Runs one asynchronous task at a time, and holds its progress and the last error. */
export function useBackupTask() {
  const { services } = useAppContext();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [error, setError] = useState<unknown>(null);

  function showError(thrownError: unknown) {
    services.logError(thrownError);
    setError(thrownError);
  }

  function handleTaskError(thrownError: unknown) {
    const { title } = describeBackupError(thrownError);
    showError(thrownError);
    // An upload continues after the user leaves the screen.
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(title);
    else showToast({ message: title, isError: true });
  }

  function createProgressListener(): ProgressListener {
    let lastPaint = { step: '', timeMs: 0 };
    return async (nextProgress) => {
      const { step } = nextProgress;
      const timeMs = services.getCurrentTime().getTime();
      if (step === lastPaint.step && timeMs - lastPaint.timeMs < PAINT_INTERVAL_MS) return;
      lastPaint = { step, timeMs };
      setProgress(nextProgress);
      await services.waitForPaint();
    };
  }

  /** Does nothing while another task runs. */
  function startTask(runTask: (onProgress: ProgressListener) => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    void runTask(createProgressListener())
      .catch(handleTaskError)
      .finally(() => {
        isRunningRef.current = false;
        setProgress(null);
      });
  }

  return { progress, error, startTask, showError, clearError: () => setError(null) };
}

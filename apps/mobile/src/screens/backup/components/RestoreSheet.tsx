import { Banner, Button, Sheet, Statistic, Text } from '@trisplit/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countFinishedSessions } from '@/data/backup/sessionCounts';
import { readRecentSessions } from '@/data/dayStatistics';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { capitalizeText } from '@/i18n/formatText';
import { useBackupFormatter } from '../useBackupFormatter';
import type { PendingRestore } from '../useRestore';

type DataSummaryProps = { label: string; workoutCount: number; caption: string };

function DataSummary({ label, workoutCount, caption }: DataSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const value = formatNumber(workoutCount);
  const unit = t('backup.comparison.workouts', { count: workoutCount });
  return (
    <View
      accessible
      aria-label={`${label}, ${value} ${unit}, ${caption}`}
      className="flex-1 gap-1 rounded-chip bg-surface-tertiary p-3"
    >
      <Text variant="section" color="muted">
        {label}
      </Text>
      <Statistic value={value} caption={unit} />
      <Text variant="captionStrong">{caption}</Text>
    </View>
  );
}

type RestoreConfirmationProps = {
  pendingRestore: PendingRestore;
  onConfirm: (pendingRestore: PendingRestore) => void;
};

function RestoreConfirmation({ pendingRestore, onConfirm }: RestoreConfirmationProps) {
  const { kind, backup } = pendingRestore;
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatBackupTime } = useBackupFormatter();
  const today = useAppState((state) => state.today);
  const activeDay = useAppState((state) => state.activeSession?.day);
  const localWorkoutCount = useQuery(countFinishedSessions);
  const lastDate = useQuery(readRecentSessions).at(-1)?.localDate;

  return (
    <>
      <View className="flex-row gap-2">
        <DataSummary
          label={t('backup.comparison.phone')}
          workoutCount={localWorkoutCount}
          caption={
            lastDate
              ? t('backup.comparison.lastWorkout', { date: formatRelativeDate(lastDate, today) })
              : t('backup.comparison.emptyJournal')
          }
        />
        <DataSummary
          label={t(`backup.${kind}.source`)}
          workoutCount={backup.sessions.filter(({ state }) => state === 'finished').length}
          caption={capitalizeText(formatBackupTime(backup.exportedAt))}
        />
      </View>
      {activeDay && (
        <Banner
          icon={TriangleAlert}
          title={t('backup.comparison.activeTitle', { day: t(`training.day.${activeDay}`) })}
        />
      )}
      <Text color="muted">{t('backup.comparison.consequence')}</Text>
      <Button label={t(`backup.${kind}.confirm`)} onPress={() => onConfirm(pendingRestore)} />
    </>
  );
}

type RestoreSheetProps = {
  pendingRestore: PendingRestore | null;
  onConfirm: (pendingRestore: PendingRestore) => void;
  onClose: () => void;
};

/** Shows a backup beside the phone's data, and asks whether to replace that data. */
export function RestoreSheet({ pendingRestore, onConfirm, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={pendingRestore !== null}
      title={t(`backup.${pendingRestore?.kind ?? 'restore'}.title`)}
      onClose={onClose}
    >
      {pendingRestore && (
        <RestoreConfirmation pendingRestore={pendingRestore} onConfirm={onConfirm} />
      )}
    </Sheet>
  );
}

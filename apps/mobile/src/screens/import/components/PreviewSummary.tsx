import { EmptyState, InverseCard, Separator, Statistic, Text } from '@trisplit/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview } from '@/application/csv/previewImport';
import { sumBy } from '@/domain/collections';
import type { CsvSession } from '@/domain/csv/collectSessions';
import type { ImportSource } from '@/domain/csv/csvFormats';
import { DURATION_SEC_RANGE, NOTE_LENGTH_RANGE } from '@/domain/limits';
import { useFormatter } from '@/hooks/useFormatter';
import { describeSkippedRows } from '@/i18n/describeCsvFaults';
import { formatDateRange } from '../formatDateRange';

const MAX_DURATION_HOURS = DURATION_SEC_RANGE.max / 3600;

function calculateCounts(sessions: CsvSession[]) {
  const countSets = (isWarmup: boolean) =>
    sumBy(sessions, ({ sets }) => sets.filter((set) => set.isWarmup === isWarmup).length);
  return {
    workouts: sessions.length,
    sets: countSets(false),
    warmups: countSets(true),
    cappedDurations: sessions.filter((session) => session.isDurationCapped).length,
    truncatedNotes: sessions.filter((session) => session.isNoteTruncated).length,
  };
}

type PreviewSummaryProps = { source: ImportSource; preview: ImportPreview };

export function PreviewSummary({ source, preview }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sessions, duplicateSessionCount } = preview;
  const counts = useMemo(() => calculateCounts(sessions), [sessions]);
  const duplicatesNotice = t('csv.preview.duplicates', { count: duplicateSessionCount });
  const [firstSession] = sessions;
  const lastSession = sessions.at(-1);

  if (!firstSession || !lastSession) {
    const emptyState =
      duplicateSessionCount > 0
        ? { icon: CheckCheck, title: t('csv.preview.nothingNew'), message: duplicatesNotice }
        : {
            icon: FileX,
            title: t('csv.preview.noWorkouts'),
            message: t('csv.preview.noWorkoutsMessage'),
          };
    return <EmptyState {...emptyState} className="grow justify-center" />;
  }

  const faultyRowCount = sumBy(
    describeSkippedRows(preview.skippedRowNumbers),
    ({ isFault, rowCount }) => (isFault ? rowCount : 0),
  );
  const notices = [
    faultyRowCount > 0 && t('csv.preview.faultyRows', { count: faultyRowCount }),
    duplicateSessionCount > 0 && duplicatesNotice,
    counts.cappedDurations > 0 &&
      t('csv.preview.cappedDurations', {
        count: counts.cappedDurations,
        hours: MAX_DURATION_HOURS,
      }),
    counts.truncatedNotes > 0 &&
      t('csv.preview.truncatedNotes', {
        count: counts.truncatedNotes,
        length: formatter.formatNumber(NOTE_LENGTH_RANGE.max),
      }),
  ].filter(Boolean);

  return (
    <InverseCard>
      <Text role="heading" variant="cardTitle">
        {t('csv.preview.source', { source: t(`csv.source.${source}`) })}
      </Text>
      <Text variant="caption" color="muted">
        {formatDateRange(formatter, firstSession.localDate, lastSession.localDate)}
      </Text>
      <Separator className="my-4" />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {(['workouts', 'sets', 'warmups'] as const).map((name) => (
          <Statistic
            key={name}
            value={formatter.formatNumber(counts[name])}
            caption={t(`csv.preview.${name}`, { count: counts[name] })}
          />
        ))}
      </View>
      {notices.length > 0 && (
        <Text variant="caption" color="muted" className="pt-4">
          {notices.join('\n')}
        </Text>
      )}
    </InverseCard>
  );
}

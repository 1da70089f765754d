import { Badge, ListCard, ListRow, Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { describeSkippedRows } from '@/i18n/describeCsvFaults';
import type { SkippedRowNumbers } from '@/domain/csv/collectSessions';
import { useFormatter } from '@/hooks/useFormatter';

type SkippedRowsSectionProps = { skippedRowNumbers: SkippedRowNumbers };

export function SkippedRowsSection({ skippedRowNumbers }: SkippedRowsSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const entries = describeSkippedRows(skippedRowNumbers);
  if (entries.length === 0) return null;
  return (
    <Section title={t('csv.skipped.title')}>
      <ListCard>
        {entries.map(({ title, detail, rowCount, isFault }) => (
          <ListRow
            key={title}
            title={title}
            caption={detail}
            trailing={
              <Badge label={formatNumber(rowCount)} variant={isFault ? 'accent' : 'neutral'} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { readSourceFileSummaries } from '@/data/sourceFiles';
import { useQuery } from '@/hooks/useQuery';
import { PagedListCard } from './PagedListCard';
import { SourceFileRow } from './SourceFileRow';

export function ImportHistorySection() {
  const { t } = useTranslation();
  const sourceFiles = useQuery(readSourceFileSummaries);
  if (sourceFiles.length === 0) return null;
  return (
    <Section title={t('csv.history.title')}>
      <PagedListCard
        items={sourceFiles}
        renderItem={(sourceFile) => <SourceFileRow key={sourceFile.id} sourceFile={sourceFile} />}
      />
    </Section>
  );
}

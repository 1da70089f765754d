import { Card, Section, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { Session } from '@/domain/model';

type NoteSectionProps = { session: Session };

export function NoteSection({ session }: NoteSectionProps) {
  const { t } = useTranslation();
  if (session.note === '') return null;
  return (
    <Section title={t('journal.session.note')}>
      <Card>
        <Text selectable>{session.note}</Text>
      </Card>
    </Section>
  );
}

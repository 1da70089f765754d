import { Button, Section } from '@trisplit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readSessionRecords } from '@/data/sessionDetails';
import { listPerformedExercises } from '@/domain/finishedSession';
import type { SessionDetail } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useQuery } from '@/hooks/useQuery';
import { createNewSetDraft, createStoredSetDraft, type SetDraft } from '../setDraft';
import { ExerciseSetsCard } from './ExerciseSetsCard';
import { HistorySetSheet } from './HistorySetSheet';

type ExercisesSectionProps = { session: SessionDetail; onRemoveOnlySet: () => void };

export function ExercisesSection({ session, onRemoveOnlySet }: ExercisesSectionProps) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const pickExercise = useExercisePicker();
  const [draft, setDraft] = useState<SetDraft | null>(null);
  const records = useQuery(readSessionRecords, session.id);
  const performedExercises = listPerformedExercises(session);

  function openNewSet(exerciseId: string) {
    setDraft(createNewSetDraft(database, session, exerciseId));
  }

  function addExercise() {
    pickExercise({
      title: t('journal.session.addExercise'),
      day: session.day,
      disabledIds: performedExercises.map(({ exerciseId }) => exerciseId),
      onSelect: openNewSet,
    });
  }

  return (
    <Section title={t('journal.session.exercises')}>
      {performedExercises.map((detail) => (
        <ExerciseSetsCard
          key={detail.id}
          detail={detail}
          sessionRecords={records}
          onEditSet={(entry) => setDraft(createStoredSetDraft(detail, entry))}
          onAddSet={() => openNewSet(detail.exerciseId)}
        />
      ))}
      <Button
        label={t('journal.session.addExercise')}
        icon={Plus}
        variant="surface"
        onPress={addExercise}
      />
      <HistorySetSheet
        session={session}
        draft={draft}
        onRemoveOnlySet={onRemoveOnlySet}
        onClose={() => setDraft(null)}
      />
    </Section>
  );
}

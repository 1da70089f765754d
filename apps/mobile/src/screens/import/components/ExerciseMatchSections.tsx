import { Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { ExerciseMatch } from '@/domain/csv/planImport';
import type { Exercise } from '@/domain/model';
import { ExerciseMatchRow } from './ExerciseMatchRow';
import { PagedListCard } from './PagedListCard';
import { SectionHint } from './SectionHint';

type ExerciseMatchSectionsProps = {
  matches: ExerciseMatch[];
  onChoose: (exerciseKey: string, exercise: Exercise | null) => void;
};

/** A row stays in its section when the user changes its match, so the list does not shift. */
export function ExerciseMatchSections({ matches, onChoose }: ExerciseMatchSectionsProps) {
  const { t } = useTranslation();
  const recognizedMatches = matches.filter((match) => match.isRecognized);
  const unrecognizedMatches = matches.filter((match) => !match.isRecognized);

  function renderMatch(match: ExerciseMatch) {
    const { key } = match.csvExercise;
    return (
      <ExerciseMatchRow key={key} match={match} onChoose={(exercise) => onChoose(key, exercise)} />
    );
  }

  return (
    <>
      {unrecognizedMatches.length > 0 && (
        <Section title={t('csv.exercises.newTitle', { count: unrecognizedMatches.length })}>
          <SectionHint text={t('csv.exercises.newHint')} />
          <PagedListCard items={unrecognizedMatches} renderItem={renderMatch} />
        </Section>
      )}
      {recognizedMatches.length > 0 && (
        <Section title={t('csv.exercises.matchedTitle', { count: recognizedMatches.length })}>
          <PagedListCard items={recognizedMatches} renderItem={renderMatch} />
        </Section>
      )}
    </>
  );
}

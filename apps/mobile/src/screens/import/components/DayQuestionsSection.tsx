import { Section, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayControl } from '@/components/DayControl';
import type { DayQuestion } from '@/domain/csv/assignDays';
import { DAYS, type Day } from '@/domain/model';
import { PagedListCard } from './PagedListCard';
import { SectionHint } from './SectionHint';

type DayQuestionsSectionProps = {
  questions: DayQuestion[];
  daysByKey: ReadonlyMap<string, Day>;
  onChoose: (questionKey: string, day: Day) => void;
};

export function DayQuestionsSection({ questions, daysByKey, onChoose }: DayQuestionsSectionProps) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;

  function describeTie(tiedDays: Day[]): string {
    if (tiedDays.length === DAYS.length) return t('csv.days.noMajority');
    return t('csv.days.tie', { days: tiedDays.map((day) => t(`training.day.${day}`)).join(' & ') });
  }

  function renderQuestion({ key, titles, tiedDays, defaultDay, sessions }: DayQuestion) {
    const exerciseNames = new Set(sessions.at(-1)?.sets.map(({ exercise }) => exercise.name));
    return (
      <View key={key} className="gap-2.5 py-3.5">
        <View accessible>
          <Text variant="label" numberOfLines={2}>
            {titles.join(', ') || describeTie(tiedDays)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {`${t('training.workoutCount', { count: sessions.length })} · ${[...exerciseNames].join(', ')}`}
          </Text>
        </View>
        <DayControl day={daysByKey.get(key) ?? defaultDay} onChange={(day) => onChoose(key, day)} />
      </View>
    );
  }

  return (
    <Section title={t('csv.days.title')}>
      <SectionHint text={t('csv.days.hint')} />
      <PagedListCard items={questions} renderItem={renderQuestion} />
    </Section>
  );
}

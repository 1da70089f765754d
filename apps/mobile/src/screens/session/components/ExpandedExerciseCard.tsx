import { Card, FadeIn } from '@trisplit/ui';
import type { PropsWithChildren } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ActiveExercise } from '@/domain/model';
import { ExerciseNoteLine } from './ExerciseNoteLine';
import { ExpandedExerciseHeader } from './ExpandedExerciseHeader';
import { SetChipGrid } from './SetChipGrid';
import { SuggestionLine } from './suggestion/SuggestionLine';
import { WeightRow } from './WeightRow';
import { ZeroWeightNotice } from './ZeroWeightNotice';

type ExpandedExerciseCardProps = PropsWithChildren<{
  activeExercise: ActiveExercise;
  onLayout: (event: LayoutChangeEvent) => void;
}>;

export function ExpandedExerciseCard({
  activeExercise,
  onLayout,
  children,
}: ExpandedExerciseCardProps) {
  return (
    <Card className="gap-3" onLayout={onLayout}>
      <ExpandedExerciseHeader activeExercise={activeExercise} />
      <FadeIn offsetY={-8} className="gap-3">
        <ExerciseNoteLine exercise={activeExercise.exercise} />
        <WeightRow activeExercise={activeExercise} />
        <SetChipGrid activeExercise={activeExercise} />
        {children}
        {/* Below the set chips, a suggestion does not move them when it appears or disappears. */}
        <SuggestionLine activeExercise={activeExercise} />
        <ZeroWeightNotice activeExercise={activeExercise} />
      </FadeIn>
    </Card>
  );
}

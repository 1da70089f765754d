import { Card, FadeIn, Text } from '@trisplit/ui';
import type { PropsWithChildren } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { ActiveExercise } from '@/domain/model';
import { countSetChips } from '@/domain/setChips';
import { formatExerciseName, formatPrescription } from '@/i18n/formatText';
import { RepsCaption } from './RepsCaption';
import { SetChipGrid } from './SetChipGrid';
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
  const { exercise, previousSets } = activeExercise;
  return (
    <Card className="gap-3" onLayout={onLayout}>
      <View className="flex-row items-center gap-3">
        <ExerciseThumbnail exercise={exercise} size={72} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="subtitle" numberOfLines={3}>
            {formatExerciseName(exercise)}
          </Text>
          <Text variant="caption" color="muted">
            {formatPrescription({ ...activeExercise, sets: countSetChips(activeExercise) })}
            {previousSets.length > 0 && ' · '}
            <RepsCaption kind="previousReps" sets={previousSets} />
          </Text>
        </View>
      </View>
      <FadeIn offsetY={-8} className="gap-3">
        <WeightRow activeExercise={activeExercise} />
        <SetChipGrid activeExercise={activeExercise} />
        {children}
        <ZeroWeightNotice activeExercise={activeExercise} />
      </FadeIn>
    </Card>
  );
}

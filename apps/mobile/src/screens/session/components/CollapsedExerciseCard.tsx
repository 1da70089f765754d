import { Card, Icon, Pressable, Text } from '@trisplit/ui';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { ActiveExercise } from '@/domain/model';
import { countSetChips, hasPendingSets } from '@/domain/setChips';
import { useFormatter } from '@/hooks/useFormatter';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatExerciseName, formatPrescription } from '@/i18n/formatText';
import { RepsCaption } from './RepsCaption';
import { ProgressButton } from './WeightStepButtons';

type CollapsedExerciseCardProps = PropsWithChildren<{
  activeExercise: ActiveExercise;
  onExpand: () => void;
}>;

export function CollapsedExerciseCard({
  activeExercise,
  onExpand,
  children,
}: CollapsedExerciseCardProps) {
  const { t } = useTranslation();
  const { formatLoad } = useFormatter();
  const navigation = useRootNavigation();
  const { id, exercise, weightKg, previousSets, workingSets } = activeExercise;
  return (
    <Card className="gap-2 px-[15px] py-2.5">
      <View className="-mx-1 flex-row items-center gap-3">
        <View>
          <Pressable
            aria-label={t('session.showDetails', { exercise: exercise.name })}
            onPress={() => navigation.navigate('ExerciseDetail', { source: 'session', id })}
          >
            <ExerciseThumbnail exercise={exercise} />
          </Pressable>
          {!hasPendingSets(activeExercise) && (
            <View
              accessible
              role="img"
              aria-label={t('session.exerciseDone')}
              className="absolute -right-1 -bottom-1 size-6 items-center justify-center rounded-full border-2 border-surface bg-foreground"
            >
              <Icon icon={Check} size={12} color="surface" strokeWidth={3.5} />
            </View>
          )}
        </View>
        <Pressable
          aria-expanded={false}
          className="min-h-14 flex-1 justify-center"
          onPress={onExpand}
        >
          <Text variant="heading" numberOfLines={2}>
            {formatExerciseName(exercise)}
          </Text>
          <Text variant="caption" color="muted">
            {`${formatPrescription({ ...activeExercise, sets: countSetChips(activeExercise) })} · `}
            <Text variant="captionStrong">{formatLoad(weightKg, exercise.loadType)}</Text>
          </Text>
          <View className="flex-row flex-wrap gap-x-2.5">
            <RepsCaption kind="loggedReps" sets={workingSets} />
            <RepsCaption kind="previousReps" sets={previousSets} />
          </View>
        </Pressable>
        <ProgressButton activeExercise={activeExercise} isCompact />
      </View>
      {children}
    </Card>
  );
}

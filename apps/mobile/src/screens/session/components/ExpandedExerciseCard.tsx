import { Badge, Card, FadeIn, Icon, Pressable, Text } from '@trisplit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { ActiveExercise } from '@/domain/model';
import { countSetChips } from '@/domain/setChips';
import { useRootNavigation } from '@/hooks/useRootNavigation';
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
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, exercise, isTodayOnly, previousSets } = activeExercise;
  return (
    <Card className="gap-3" onLayout={onLayout}>
      <Pressable
        accessibilityHint={t('session.showDetailsHint')}
        className="flex-row items-center gap-3"
        onPress={() => navigation.navigate('ExerciseDetail', { source: 'session', id })}
      >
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
          {isTodayOnly && (
            <Badge label={t('session.todayOnly')} variant="neutral" className="mt-0.5 self-start" />
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Pressable>
      <FadeIn offsetY={-8} className="gap-3">
        <WeightRow activeExercise={activeExercise} />
        <SetChipGrid activeExercise={activeExercise} />
        {children}
        <ZeroWeightNotice activeExercise={activeExercise} />
      </FadeIn>
    </Card>
  );
}

import { Badge, Icon, Pressable, Text, useIsNarrowScreen } from '@trisplit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { ActiveExercise } from '@/domain/model';
import { countSetChips } from '@/domain/setChips';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatExerciseName, formatPrescription } from '@/i18n/formatText';
import { useBarLoad } from '../useBarLoad';
import { RepsCaption } from './RepsCaption';
import { PlateLine } from './warmup/PlateLine';
import { WarmupSheet } from './warmup/WarmupSheet';

type ExpandedExerciseHeaderProps = { activeExercise: ActiveExercise };

export function ExpandedExerciseHeader({ activeExercise }: ExpandedExerciseHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const load = useBarLoad(activeExercise);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, exercise, isTodayOnly, previousSets, weightKg } = activeExercise;
  const openDetails = () => navigation.navigate('ExerciseDetail', { source: 'session', id });

  return (
    <View className="flex-row gap-3">
      <Pressable
        aria-label={t('session.showDetails', { exercise: exercise.name })}
        onPress={openDetails}
      >
        <ExerciseThumbnail exercise={exercise} size={isNarrowScreen ? 56 : 72} />
      </Pressable>
      {/* The touch area of the plate line fills the gap below the header. */}
      <View className={twJoin('flex-1', load && '-mb-3')}>
        <Pressable
          accessibilityHint={t('session.showDetailsHint')}
          className={twJoin('flex-row items-center gap-3', load ? 'pt-0.5' : 'grow')}
          onPress={openDetails}
        >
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
              <Badge
                label={t('session.todayOnly')}
                variant="neutral"
                className="mt-0.5 self-start"
              />
            )}
          </View>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </Pressable>
        {load && <PlateLine load={load} weightKg={weightKg} onPress={() => setIsSheetOpen(true)} />}
      </View>
      <WarmupSheet
        activeExercise={activeExercise}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

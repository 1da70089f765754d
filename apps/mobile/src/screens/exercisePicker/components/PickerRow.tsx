import { IconButton, Pressable, Separator, Text } from '@trisplit/ui';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { Day, Exercise } from '@/domain/model';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatExerciseName } from '@/i18n/formatText';
import { describeExercise } from '../describeExercise';

const CONTENT_CLASSES = 'flex-1 flex-row items-center gap-3 py-2';

type PickerRowProps = {
  exercise: Exercise;
  /** The requested day, when its program contains the exercise. */
  containingDay: Day | undefined;
  isDisabled: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (exerciseId: string) => void;
};

/** One virtualized row. The first and last rows of a section draw the corners of its card. */
export const PickerRow = memo(function PickerRow({
  exercise,
  containingDay,
  isDisabled,
  isFirst,
  isLast,
  onSelect,
}: PickerRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const name = formatExerciseName(exercise);
  const content = (
    <>
      <View className={twJoin(isDisabled && 'opacity-40')}>
        <ExerciseThumbnail exercise={exercise} size={52} />
      </View>
      <View className="flex-1">
        <Text variant="label" color={isDisabled ? 'muted' : 'foreground'}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {containingDay && (
            <Text variant="captionStrong" color="accent-text">
              {`${t('exercisePicker.inDay', { day: t(`training.day.${containingDay}`) })} · `}
            </Text>
          )}
          {describeExercise(exercise)}
        </Text>
      </View>
    </>
  );
  return (
    <View
      className={twJoin(
        'mx-5 border-x border-border bg-surface px-3',
        isFirst && 'rounded-t-card border-t pt-1',
        isLast && 'rounded-b-card border-b pb-1',
      )}
    >
      {!isFirst && <Separator />}
      <View className="flex-row items-center">
        {isDisabled ? (
          // A disabled Pressable would also dim the caption that explains why the row is disabled.
          <View accessible role="button" aria-disabled className={CONTENT_CLASSES}>
            {content}
          </View>
        ) : (
          <Pressable className={CONTENT_CLASSES} onPress={() => onSelect(exercise.id)}>
            {content}
          </Pressable>
        )}
        <IconButton
          icon={exercise.isCustom ? Info : CirclePlay}
          variant="ghost"
          className="-mr-1.5"
          aria-label={t(
            exercise.isCustom ? 'exercisePicker.seeDetails' : 'exercisePicker.seeDemo',
            { exercise: name },
          )}
          onPress={() =>
            navigation.navigate('ExerciseDetail', { source: 'catalog', id: exercise.id })
          }
        />
      </View>
    </View>
  );
});

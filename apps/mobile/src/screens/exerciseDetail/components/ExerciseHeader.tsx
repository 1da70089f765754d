import { IconButton, useIsNarrowScreen } from '@trisplit/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import { formatExerciseName } from '@/i18n/formatText';
import type { ExerciseSubject } from '../exerciseSubject';
import { useEditExercise } from '../useEditExercise';
import { SwapButton } from './SwapButton';

type ExerciseHeaderProps = ExerciseSubject & { isFromSession: boolean };

export function ExerciseHeader({ exercise, plan, isFromSession }: ExerciseHeaderProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const editExercise = useEditExercise(exercise);

  const category = plan?.day ?? exercise.category;
  const captionParts: string[] = [];
  if (category !== 'none') captionParts.push(t(`training.category.${category}`));
  captionParts.push(
    t(exercise.equipment ? `training.equipment.${exercise.equipment}` : 'exerciseDetail.custom'),
  );

  return (
    <BackHeader title={formatExerciseName(exercise)} caption={captionParts.join(' · ')}>
      {editExercise && (
        <IconButton
          icon={Pencil}
          variant="surface"
          aria-label={t('exerciseDetail.edit')}
          onPress={editExercise}
        />
      )}
      {plan && (
        <SwapButton
          exercise={exercise}
          plan={plan}
          isFromSession={isFromSession}
          isCompact={isNarrowScreen || editExercise !== undefined}
        />
      )}
    </BackHeader>
  );
}

import { Button, Card, Text, useIsNarrowScreen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BodyMap, type MuscleIntensities } from '@/components/exercise/BodyMap';
import type { Exercise } from '@/domain/model';
import { formatMuscles } from '@/i18n/formatMuscles';
import { capitalizeText } from '@/i18n/formatText';
import { useEditExercise } from '../useEditExercise';

const SECONDARY_INTENSITY = 0.4;

type MusclesCardProps = { exercise: Exercise };

/** The worked muscles, in words and on the body map. */
export function MusclesCard({ exercise }: MusclesCardProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const editExercise = useEditExercise(exercise);
  const { muscles, secondaryMuscles } = exercise;
  const hasMuscles = muscles.length > 0;

  const intensities: MuscleIntensities = {};
  for (const muscle of secondaryMuscles) intensities[muscle] = SECONDARY_INTENSITY;
  for (const muscle of muscles) intensities[muscle] = 1;

  return (
    <Card className="flex-row items-center gap-3 py-1">
      <View className="flex-1 gap-0.5 py-3">
        <Text variant="section" color="muted" className="pb-0.5">
          {t('exerciseDetail.howTo.muscles')}
        </Text>
        <Text variant="heading" color={hasMuscles ? 'accent-text' : 'foreground'}>
          {hasMuscles
            ? capitalizeText(formatMuscles(muscles))
            : t('exerciseDetail.howTo.noMuscles')}
        </Text>
        {secondaryMuscles.length > 0 && (
          <Text variant="caption" color="muted">
            {t('exerciseDetail.howTo.secondaryMuscles', {
              muscles: formatMuscles(secondaryMuscles),
            })}
          </Text>
        )}
        {!hasMuscles && editExercise && (
          <Button
            label={t('exerciseDetail.howTo.addMuscles')}
            variant="secondary"
            size="medium"
            className="mt-1.5 self-start"
            onPress={editExercise}
          />
        )}
      </View>
      <BodyMap intensities={intensities} size={isNarrowScreen ? 108 : 128} />
    </Card>
  );
}

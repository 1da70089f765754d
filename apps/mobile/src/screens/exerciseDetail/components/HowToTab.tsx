import { Card, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/model';
import { ExerciseNote } from './ExerciseNote';
import { MusclesCard } from './MusclesCard';

type InstructionStepProps = { number: number; text: string };

function InstructionStep({ number, text }: InstructionStepProps) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="size-6 items-center justify-center rounded-full bg-surface-secondary">
        <Text variant="small">{number}</Text>
      </View>
      <Text className="flex-1 pt-px">{text}</Text>
    </View>
  );
}

type HowToTabProps = { exercise: Exercise };

export function HowToTab({ exercise }: HowToTabProps) {
  const { t } = useTranslation();
  const { instructionSteps } = exercise;
  return (
    <>
      <MusclesCard exercise={exercise} />
      <Card className="gap-3">
        {instructionSteps.map((text, index) => (
          <InstructionStep key={index} number={index + 1} text={text} />
        ))}
        {instructionSteps.length === 0 && (
          <View accessible className="gap-0.5">
            <Text variant="heading">{exercise.name}</Text>
            <Text color="muted">{t('exerciseDetail.howTo.noSteps')}</Text>
          </View>
        )}
      </Card>
      <ExerciseNote exercise={exercise} />
    </>
  );
}

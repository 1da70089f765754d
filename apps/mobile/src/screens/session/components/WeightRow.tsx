import { Button, Icon, Pressable, Text, useIsNarrowScreen } from '@trisplit/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveExercise } from '@/domain/model';
import { isWeightUnset } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { WeightSheet } from './WeightSheet';
import { ProgressButton, RegressButton } from './WeightStepButtons';

type CurrentWeightButtonProps = { activeExercise: ActiveExercise; onPress: () => void };

function CurrentWeightButton({ activeExercise, onPress }: CurrentWeightButtonProps) {
  const { t } = useTranslation();
  const { unit, formatLoad, formatWeightValue } = useFormatter();
  const { weightKg } = activeExercise;
  const { loadType } = activeExercise.exercise;
  const load = formatLoad(weightKg, loadType);
  const accessibleName = t('session.weight.edit', { weight: load });

  if (isWeightUnset(weightKg, loadType)) {
    return (
      <Button
        aria-label={accessibleName}
        icon={Pencil}
        label={t('session.weight.set')}
        size="medium"
        className="px-3.5"
        onPress={onPress}
      />
    );
  }
  return (
    <Pressable
      aria-label={accessibleName}
      className="min-h-11 flex-row items-center gap-1.5"
      onPress={onPress}
    >
      {weightKg === 0 ? (
        <Text variant="cardTitle">{load}</Text>
      ) : (
        <Text variant="title">
          {(loadType === 'bodyweight' ? '+' : '') + formatWeightValue(weightKg)}
          <Text variant="label" color="muted" className="tracking-normal">
            {` ${loadType === 'assisted' ? t('training.assistance', { weight: unit }) : unit}`}
          </Text>
        </Text>
      )}
      <View className="pt-2">
        <Icon icon={Pencil} size={14} color="muted" />
      </View>
    </Pressable>
  );
}

type WeightRowProps = { activeExercise: ActiveExercise };

export function WeightRow({ activeExercise }: WeightRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <CurrentWeightButton activeExercise={activeExercise} onPress={() => setIsSheetOpen(true)} />
      <View className="flex-row gap-2">
        <RegressButton activeExercise={activeExercise} />
        <ProgressButton activeExercise={activeExercise} isCompact={isNarrowScreen} />
      </View>
      <WeightSheet
        activeExercise={activeExercise}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

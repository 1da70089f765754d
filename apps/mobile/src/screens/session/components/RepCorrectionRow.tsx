import { Pressable, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { correctSetEntry } from '@/application/session/setOperations';
import type { SetEntry } from '@/domain/model';
import { getRepCorrectionOptions } from '@/domain/repCorrection';
import { useOperation } from '@/hooks/useOperation';

type RepCorrectionRowProps = { entry: SetEntry };

export function RepCorrectionRow({ entry }: RepCorrectionRowProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const title = t('session.correction.title', { number: entry.setIndex + 1 });
  return (
    <View className="gap-1 pt-1">
      <Text variant="section" color="muted">
        {title}
      </Text>
      <View collapsable={false} role="radiogroup" aria-label={title} className="flex-row">
        {getRepCorrectionOptions(entry).map((reps) => {
          const isSelected = reps === entry.reps;
          return (
            <Pressable
              key={reps}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('training.repCount', { count: reps })}
              className="h-11 flex-1 items-center justify-center"
              onPress={() => runOperation(correctSetEntry, entry, { reps })}
            >
              <View
                className={twJoin(
                  'aspect-square max-h-11 w-full max-w-11 items-center justify-center rounded-full',
                  isSelected && 'bg-surface-secondary',
                )}
              >
                <Text
                  variant="heading"
                  color={isSelected ? 'foreground' : 'muted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {reps}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

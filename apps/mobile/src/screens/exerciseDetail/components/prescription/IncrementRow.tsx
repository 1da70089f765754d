import { Button, ListRow, Sheet } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/fields/NumberField';
import { INCREMENT_KG_RANGE } from '@/domain/limits';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useWeightField } from '@/hooks/useWeightField';

/** The change per press of − or +, in the display unit. */
const FIELD_STEP = 0.25;

type IncrementFormProps = {
  initialIncrementKg: number | null;
  defaultIncrementKg: number;
  onSave: (incrementKg: number | null) => void;
};

function IncrementForm({ initialIncrementKg, defaultIncrementKg, onSave }: IncrementFormProps) {
  const { t } = useTranslation();
  const { formatAmount, formatExactWeight } = useFormatter();
  const shownIncrementKg = initialIncrementKg ?? defaultIncrementKg;
  const field = useWeightField(shownIncrementKg, INCREMENT_KG_RANGE);

  function saveIncrement() {
    const incrementKg = field.validateWeightKg();
    if (incrementKg === null) return;
    // An untouched field keeps following the default increment.
    onSave(incrementKg === shownIncrementKg ? initialIncrementKg : incrementKg);
  }

  return (
    <>
      <NumberField
        autoFocus
        label={t('exerciseDetail.prescription.increment')}
        hint={t('exerciseDetail.prescription.incrementHint')}
        inputMode="decimal"
        field={field}
        step={{ value: FIELD_STEP, label: formatAmount(FIELD_STEP) }}
        onSubmitEditing={saveIncrement}
      />
      <View className="gap-2">
        <Button label={t('common.save')} onPress={saveIncrement} />
        {initialIncrementKg !== null && (
          <Button
            label={t('exerciseDetail.prescription.useDefaultIncrement', {
              increment: formatExactWeight(defaultIncrementKg),
            })}
            variant="secondary"
            onPress={() => onSave(null)}
          />
        )}
      </View>
    </>
  );
}

type IncrementRowProps = {
  sheetTitle: string;
  /** Null while the default increment applies. */
  incrementKg: number | null;
  /** Returns whether `incrementKg` was saved. */
  onSave: (incrementKg: number | null) => boolean;
};

export function IncrementRow({ sheetTitle, incrementKg, onSave }: IncrementRowProps) {
  const { t } = useTranslation();
  const { formatExactWeight } = useFormatter();
  const defaultIncrementKg = useAppState((state) => state.settings.defaultIncrementKg);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        title={t('exerciseDetail.prescription.increment')}
        caption={
          incrementKg === null ? t('exerciseDetail.prescription.defaultIncrement') : undefined
        }
        value={formatExactWeight(incrementKg ?? defaultIncrementKg)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={sheetTitle} onClose={closeSheet}>
        <IncrementForm
          initialIncrementKg={incrementKg}
          defaultIncrementKg={defaultIncrementKg}
          onSave={(newIncrementKg) => onSave(newIncrementKg) && closeSheet()}
        />
      </Sheet>
    </>
  );
}

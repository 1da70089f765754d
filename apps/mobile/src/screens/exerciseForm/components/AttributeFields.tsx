import { Card, Chip, OptionList, Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { setEquipment, type ExerciseDraft } from '@/domain/customExercise';
import { EQUIPMENT_TYPES, LOAD_TYPES, MUSCLES, type Muscle } from '@/domain/model';

const CHIP_CARD_CLASSES = 'flex-row flex-wrap gap-x-2 py-[11px]';

type AttributeValues = Pick<ExerciseDraft, 'muscles' | 'equipment' | 'loadType'>;

type AttributeFieldsProps = {
  values: AttributeValues;
  onChange: (changes: Partial<AttributeValues>) => void;
};

export function AttributeFields({ values, onChange }: AttributeFieldsProps) {
  const { t } = useTranslation();
  const { muscles, equipment, loadType } = values;

  function toggleMuscle(muscle: Muscle) {
    const otherMuscles = muscles.filter((selectedMuscle) => selectedMuscle !== muscle);
    onChange({ muscles: muscles.includes(muscle) ? otherMuscles : [...muscles, muscle] });
  }

  return (
    <>
      <Section title={t('exerciseForm.muscles')}>
        <Card className={CHIP_CARD_CLASSES}>
          {MUSCLES.map((muscle) => (
            <Chip
              key={muscle}
              label={t(`training.muscle.${muscle}`)}
              isSelected={muscles.includes(muscle)}
              onPress={() => toggleMuscle(muscle)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('exerciseForm.equipment')}>
        <Card className={CHIP_CARD_CLASSES}>
          {EQUIPMENT_TYPES.map((option) => (
            <Chip
              key={option}
              label={t(`training.equipment.${option}`)}
              isSelected={option === equipment}
              onPress={() => onChange(setEquipment(values, option === equipment ? null : option))}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('exerciseForm.loadType.title')}>
        <Card className="py-0.5">
          <OptionList
            options={LOAD_TYPES.map((value) => ({
              value,
              label: t(`exerciseForm.loadType.${value}.label`),
              caption: t(`exerciseForm.loadType.${value}.caption`),
            }))}
            value={loadType}
            onChange={(value) => onChange({ loadType: value })}
          />
        </Card>
      </Section>
    </>
  );
}

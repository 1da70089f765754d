import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExerciseFilters } from '@/domain/exerciseSearch';
import { EQUIPMENT_TYPES, MUSCLES } from '@/domain/model';
import { FilterChip } from './FilterChip';

type FilterBarProps = { filters: ExerciseFilters; onChange: (filters: ExerciseFilters) => void };

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <FilterChip
        title={t('exercisePicker.filter.muscle')}
        values={MUSCLES}
        value={filters.muscle}
        getLabel={(muscle) =>
          t(muscle ? `training.muscle.${muscle}` : 'exercisePicker.filter.allMuscles')
        }
        onChange={(muscle) => onChange({ ...filters, muscle })}
      />
      <FilterChip
        title={t('exercisePicker.filter.equipment')}
        values={EQUIPMENT_TYPES}
        value={filters.equipment}
        getLabel={(equipment) =>
          t(equipment ? `training.equipment.${equipment}` : 'exercisePicker.filter.allEquipment')
        }
        onChange={(equipment) => onChange({ ...filters, equipment })}
      />
    </View>
  );
}

import { Icon, PressableCard, Text } from '@trisplit/ui';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useFormatter } from '@/hooks/useFormatter';
import { formatExerciseName } from '@/i18n/formatText';
import { buildExercisePanels } from '../buildPanels';
import type { ChartSelection, ExerciseChart } from '../readChart';
import { ChartCard } from './ChartCard';
import { ExerciseStatistics } from './ExerciseStatistics';

type ExerciseTabProps = {
  chart: ExerciseChart;
  onChange: (changes: Partial<ChartSelection>) => void;
};

export function ExerciseTab({ chart, onChange }: ExerciseTabProps) {
  const { t } = useTranslation();
  const { unit } = useFormatter();
  const pickExercise = useExercisePicker();
  const { exercise, points } = chart;
  if (!exercise)
    return <ChartCard data={chart} panels={[]} onRangeChange={(range) => onChange({ range })} />;

  const name = formatExerciseName(exercise);
  return (
    <>
      <PressableCard
        aria-label={t('charts.changeExercise', { name })}
        className="flex-row items-center gap-3 p-[7px] pr-[15px]"
        onPress={() =>
          pickExercise({
            title: t('charts.pickerTitle'),
            allowedIds: chart.performedExerciseIds,
            onSelect: (exerciseId) => onChange({ exerciseId }),
          })
        }
      >
        <ExerciseThumbnail exercise={exercise} size={48} />
        <Text variant="heading" className="flex-1" numberOfLines={2}>
          {name}
        </Text>
        <Icon icon={ChevronsUpDown} color="muted" />
      </PressableCard>
      <ChartCard
        key={exercise.id}
        data={chart}
        panels={buildExercisePanels(points, exercise.loadType, unit)}
        onRangeChange={(range) => onChange({ range })}
      />
      <ExerciseStatistics points={points} loadType={exercise.loadType} />
    </>
  );
}

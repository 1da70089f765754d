import { Card, ProgressBar, Separator, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BodyMap } from '@/components/exercise/BodyMap';
import type { MuscleSetCount } from '@/domain/muscleSets';
import { useFormatter } from '@/hooks/useFormatter';

const BODY_MAP_SIZE = 248;

type MuscleBarProps = MuscleSetCount & { maxSetCount: number };

function MuscleBar({ muscle, setCount, maxSetCount }: MuscleBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const name = t(`training.muscle.${muscle}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, ${t('training.setCount', { count: setCount })}`}
      className="flex-row items-center gap-2"
    >
      <Text variant="label" className="w-[35%]">
        {name}
      </Text>
      <ProgressBar fraction={setCount / maxSetCount} className="h-2 flex-1 bg-surface-tertiary" />
      <Text variant="control" isTabular className="min-w-9 text-right">
        {formatNumber(setCount)}
      </Text>
    </View>
  );
}

type MusclesCardProps = { muscleSetCounts: MuscleSetCount[] };

/** The body map, a bar for each muscle that has a set, and the names of the other muscles. */
export function MusclesCard({ muscleSetCounts }: MusclesCardProps) {
  const { t } = useTranslation();
  const trainedMuscles = muscleSetCounts.filter(({ setCount }) => setCount > 0);
  const untrainedNames = muscleSetCounts
    .filter(({ setCount }) => setCount === 0)
    .map(({ muscle }) => t(`training.muscle.${muscle}`));
  const maxSetCount = Math.max(...muscleSetCounts.map(({ setCount }) => setCount));
  const intensities = Object.fromEntries(
    trainedMuscles.map(({ muscle, setCount }) => [muscle, setCount / maxSetCount]),
  );
  return (
    <Card className="gap-3">
      <View className="items-center">
        <BodyMap intensities={intensities} size={BODY_MAP_SIZE} />
      </View>
      <Text role="heading" variant="section" color="muted">
        {t('charts.muscles.listTitle')}
      </Text>
      <View collapsable={false} role="list" className="gap-2.5">
        {trainedMuscles.map((entry) => (
          <MuscleBar key={entry.muscle} {...entry} maxSetCount={maxSetCount} />
        ))}
        {trainedMuscles.length === 0 && <Text>{t('charts.muscles.noMuscles')}</Text>}
      </View>
      <Separator />
      {untrainedNames.length > 0 && (
        <Text variant="caption">
          {t('charts.muscles.untrained', { muscles: untrainedNames.join(', ') })}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t('charts.muscles.rule')}
      </Text>
    </Card>
  );
}

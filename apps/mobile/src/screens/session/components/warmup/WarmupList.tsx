import { CheckMark, EmptyState, List, ListRow, Text } from '@trisplit/ui';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logWarmupSet } from '@/application/session/logWarmupSet';
import { unlogSetEntry } from '@/application/session/setOperations';
import type { ActiveExercise } from '@/domain/model';
import { findNearestLoad, isBarbellExercise } from '@/domain/plates';
import type { SetChip } from '@/domain/setChips';
import { buildWarmupSets, mergeWarmupSets } from '@/domain/warmup';
import { getIncrementKg } from '@/domain/weight';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useBarbell } from '@/hooks/useBarbell';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';

type WarmupRowProps = { activeExercise: ActiveExercise; chip: SetChip };

function WarmupRow({ activeExercise, chip }: WarmupRowProps) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const { formatPlates, formatWeight } = useFormatter();
  const runOperation = useOperation();
  const barbell = useBarbell();
  const { entry, reps, setIndex, weightKg } = chip;
  const weight = formatWeight(weightKg);

  function describePlates(): string {
    const { plates } = findNearestLoad(weightKg, barbell);
    if (plates.length === 0) return t('guidance.warmup.emptyBar');
    return t('guidance.plates.perSide', { plates: formatPlates(plates) });
  }

  function toggleSet() {
    if (entry) runOperation(unlogSetEntry, entry);
    else if (runOperation(logWarmupSet, activeExercise.id, chip)) services.haptics.playImpact();
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={entry !== null}
      aria-label={t('guidance.warmup.set', {
        number: setIndex + 1,
        weight,
        reps: t('training.repCount', { count: reps }),
      })}
      title={`${weight} × ${reps}`}
      caption={isBarbellExercise(activeExercise.exercise) ? describePlates() : undefined}
      trailing={<CheckMark isChecked={entry !== null} />}
      onPress={toggleSet}
    />
  );
}

type WarmupListProps = { activeExercise: ActiveExercise };

export function WarmupList({ activeExercise }: WarmupListProps) {
  const { t } = useTranslation();
  const barbell = useBarbell();
  const incrementKg = useAppState((state) => getIncrementKg(activeExercise, state.settings));
  const { exercise, weightKg, warmupSets } = activeExercise;
  const loadingRule = isBarbellExercise(exercise) ? { barbell } : { incrementKg };
  const chips = mergeWarmupSets(buildWarmupSets(weightKg, loadingRule), warmupSets);

  if (chips.length === 0) {
    return (
      <EmptyState
        icon={Flame}
        title={t('guidance.warmup.emptyTitle')}
        message={t('guidance.warmup.emptyMessage')}
      />
    );
  }
  return (
    <View className="gap-1">
      <Text role="heading" variant="section" color="muted">
        {t('guidance.warmup.title')}
      </Text>
      <List>
        {chips.map((chip) => (
          <WarmupRow key={chip.setIndex} activeExercise={activeExercise} chip={chip} />
        ))}
      </List>
      <Text variant="caption" color="muted">
        {t('guidance.warmup.hint')}
      </Text>
    </View>
  );
}

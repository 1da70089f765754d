import { Banner, Text } from '@trisplit/ui';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeWeight } from '@/application/session/weightOperations';
import { isInRange, WEIGHT_KG_RANGE } from '@/domain/limits';
import type { ActiveExercise } from '@/domain/model';
import { isExactLoad } from '@/domain/plates';
import { useBarbell } from '@/hooks/useBarbell';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useBarLoad } from '../../useBarLoad';
import { BarDrawing } from './BarDrawing';

type BarLoadCardProps = { activeExercise: ActiveExercise };

export function BarLoadCard({ activeExercise }: BarLoadCardProps) {
  const { t } = useTranslation();
  const { formatAmount, formatExactWeight, formatPlates, formatWeight } = useFormatter();
  const runOperation = useOperation();
  const { unit, barWeight } = useBarbell();
  const load = useBarLoad(activeExercise);
  if (!load) return null;

  const { id, weightKg } = activeExercise;
  const plates = formatPlates(load.plates);
  const weight = formatExactWeight(load.loadedWeightKg);
  const nearestWeightAction = {
    label: t('guidance.plates.useNearest', { weight }),
    onPress: () => runOperation(changeWeight, id, load.loadedWeightKg),
  };
  return (
    <>
      <View className="overflow-hidden rounded-card bg-background py-4">
        <View accessible role="img" aria-label={t('guidance.plates.drawing', { plates })}>
          <BarDrawing plates={load.plates} />
        </View>
        <Text variant="heading" className="px-4 pt-3 text-center">
          {t('guidance.plates.perSide', { plates })}
        </Text>
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t('guidance.plates.total', { weight, bar: formatAmount(barWeight) })}
        </Text>
      </View>
      {!isExactLoad(load, weightKg, unit) && (
        <Banner
          icon={Weight}
          title={t('guidance.plates.nearest', { weight: formatWeight(weightKg) })}
          action={isInRange(load.loadedWeightKg, WEIGHT_KG_RANGE) ? nearestWeightAction : undefined}
        />
      )}
    </>
  );
}

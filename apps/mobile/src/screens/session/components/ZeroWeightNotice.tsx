import { Banner } from '@trisplit/ui';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { correctZeroWeightSets } from '@/application/session/weightOperations';
import type { ActiveExercise } from '@/domain/model';
import { isWeightUnset } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';

type ZeroWeightNoticeProps = { activeExercise: ActiveExercise };

/** Offers to apply an exercise's first weight to the sets that were logged before it had one. */
export function ZeroWeightNotice({ activeExercise }: ZeroWeightNoticeProps) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const runOperation = useOperation();
  const [isDismissed, setIsDismissed] = useState(false);
  const { id, exercise, startingWeightKg, weightKg, workingSets } = activeExercise;
  const isFirstWeight = isWeightUnset(startingWeightKg, exercise.loadType) && weightKg > 0;
  const count = workingSets.filter((entry) => entry.weightKg === 0).length;
  if (isDismissed || !isFirstWeight || count === 0) return null;

  return (
    <Banner
      icon={Weight}
      title={t('session.weight.correctTitle', { count })}
      action={{
        label: t('session.weight.correct', { weight: formatWeight(weightKg) }),
        onPress: () => runOperation(correctZeroWeightSets, id),
      }}
      dismissAction={{ label: t('session.weight.keep'), onPress: () => setIsDismissed(true) }}
    />
  );
}

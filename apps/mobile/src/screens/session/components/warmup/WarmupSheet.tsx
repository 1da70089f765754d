import { Sheet } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { ActiveExercise } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { BarLoadCard } from './BarLoadCard';
import { WarmupList } from './WarmupList';

type WarmupSheetProps = { activeExercise: ActiveExercise; isOpen: boolean; onClose: () => void };

/** The loaded bar, when the exercise has one, and the warm-up sets. */
export function WarmupSheet({ activeExercise, ...props }: WarmupSheetProps) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { exercise, weightKg } = activeExercise;
  const caption = t('guidance.warmup.caption', { weight: formatWeight(weightKg) });
  return (
    <Sheet title={exercise.name} caption={caption} {...props}>
      <BarLoadCard activeExercise={activeExercise} />
      <WarmupList activeExercise={activeExercise} />
    </Sheet>
  );
}

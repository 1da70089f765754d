import { Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { SetValues } from '@/domain/model';

type RepsCaptionProps = { kind: 'previousReps' | 'loggedReps'; sets: SetValues[] };

/** The reps of `sets` after a prefix, such as `prev: 8,8,7`. Empty when there are no sets. */
export function RepsCaption({ kind, sets }: RepsCaptionProps) {
  const { t } = useTranslation();
  if (sets.length === 0) return null;
  return (
    <Text variant="caption" color="muted" className="shrink">
      {t(`session.${kind}`, { reps: sets.map((set) => set.reps).join(',') })}
    </Text>
  );
}

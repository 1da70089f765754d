import { Icon, Pressable, Text } from '@trisplit/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Exercise, SetEntry } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { formatSetName } from '../formatSetName';

type SetRowProps = { exercise: Exercise; entry: SetEntry; onPress: () => void };

export function SetRow({ exercise, entry, onPress }: SetRowProps) {
  const { t } = useTranslation();
  const { formatLoad } = useFormatter();
  const setName = formatSetName(entry);
  const weight = formatLoad(entry.weightKg, exercise.loadType);
  const reps = t('training.repCount', { count: entry.reps });
  const valueColor = entry.isWarmup ? 'muted' : 'foreground';
  return (
    <Pressable
      aria-label={t('journal.set.row', { set: setName, exercise: exercise.name, weight, reps })}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-2.5 py-1.5"
      onPress={onPress}
    >
      <Text variant="caption" color="muted" className="grow">
        {setName}
      </Text>
      <Text variant="label" color={valueColor}>
        {weight}
      </Text>
      <Text variant="label" color={valueColor} className="min-w-[24%] text-right">
        {reps}
      </Text>
      <Icon icon={Pencil} size={14} color="muted" />
    </Pressable>
  );
}

import { Icon, Pressable, Text } from '@trisplit/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { RecordBadges } from '@/components/RecordBadges';
import type { Exercise, PersonalRecord, SetEntry } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { formatSetName } from '../formatSetName';

type SetRowProps = {
  exercise: Exercise;
  entry: SetEntry;
  records: PersonalRecord[];
  onPress: () => void;
};

export function SetRow({ exercise, entry, records, onPress }: SetRowProps) {
  const { t } = useTranslation();
  const { formatLoad } = useFormatter();
  const setName = formatSetName(entry);
  const weight = formatLoad(entry.weightKg, exercise.loadType);
  const reps = t('training.repCount', { count: entry.reps });
  const valueColor = entry.isWarmup ? 'muted' : 'foreground';
  const description = t('journal.set.row', { set: setName, exercise: exercise.name, weight, reps });
  return (
    <Pressable
      aria-label={records.length > 0 ? t('records.recordSet', { set: description }) : description}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-2.5 py-2"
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
      <RecordBadges records={records} />
    </Pressable>
  );
}

import { Badge } from '@trisplit/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PersonalRecord } from '@/domain/model';

type RecordBadgesProps = { records: PersonalRecord[] };

/** A full-width row that names the metric of each of `records`. */
export function RecordBadges({ records }: RecordBadgesProps) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <View className="w-full flex-row flex-wrap gap-1.5 py-1">
      {records.map(({ metric }) => (
        <Badge key={metric} icon={Trophy} label={t(`records.metric.${metric}`)} />
      ))}
    </View>
  );
}

import { Button, IconButton, Text } from '@trisplit/ui';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dismissDeload } from '@/application/program/dismissDeload';
import { changeWeight } from '@/application/session/weightOperations';
import { readSlotResults } from '@/data/recentResults';
import type { ActiveExercise } from '@/domain/model';
import {
  getExerciseTargets,
  STALLED_SESSION_COUNT,
  suggestDeload,
} from '@/domain/weightSuggestions';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useQuery } from '@/hooks/useQuery';

type DeloadLineProps = { activeExercise: ActiveExercise; slotId: string };

export function DeloadLine({ activeExercise, slotId }: DeloadLineProps) {
  const { t } = useTranslation();
  const { formatLoad, formatWeight } = useFormatter();
  const runOperation = useOperation();
  const settings = useAppState((state) => state.settings);
  const results = useQuery(readSlotResults, slotId);
  const deloadKg = suggestDeload(getExerciseTargets(activeExercise, settings), results);
  if (deloadKg === null) return null;

  const { id, exercise, repMin } = activeExercise;
  const reps = t('training.repCount', { count: repMin });
  return (
    <View className="-mr-2 flex-row items-center">
      <View accessible className="flex-1 pr-2 pl-1">
        <Text variant="captionStrong">{t('guidance.deload.title')}</Text>
        <Text variant="caption" color="muted">
          {t('guidance.deload.reason', { reps, count: STALLED_SESSION_COUNT })}
        </Text>
      </View>
      <Button
        aria-label={t('guidance.deload.apply', { load: formatLoad(deloadKg, exercise.loadType) })}
        icon={TrendingDown}
        label={formatWeight(deloadKg)}
        variant="soft"
        size="medium"
        className="px-3"
        onPress={() => runOperation(changeWeight, id, deloadKg)}
      />
      <IconButton
        aria-label={t('guidance.deload.dismiss')}
        icon={X}
        variant="ghost"
        onPress={() => runOperation(dismissDeload, slotId)}
      />
    </View>
  );
}

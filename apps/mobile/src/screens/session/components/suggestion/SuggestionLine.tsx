import { Icon, Text } from '@trisplit/ui';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFollowedSlotId } from '@/domain/activeExercise';
import type { ActiveExercise } from '@/domain/model';
import { useIsIncreaseSuggested } from '../../useIsIncreaseSuggested';
import { DeloadLine } from './DeloadLine';

type SuggestionLineProps = { activeExercise: ActiveExercise };

/** The reason for a weight increase or, before the first working set, the offer of a deload. */
export function SuggestionLine({ activeExercise }: SuggestionLineProps) {
  const { t } = useTranslation();
  const isIncreaseSuggested = useIsIncreaseSuggested(activeExercise);
  const { exercise, repMax, workingSets } = activeExercise;
  const slotId = getFollowedSlotId(activeExercise);

  if (!isIncreaseSuggested) {
    if (slotId === null || workingSets.length > 0) return null;
    return <DeloadLine activeExercise={activeExercise} slotId={slotId} />;
  }
  const isAssisted = exercise.loadType === 'assisted';
  const reps = t('training.repCount', { count: repMax });
  return (
    <View accessible className="flex-row items-center gap-2.5 px-1">
      <Icon icon={TrendingUp} size={18} color="accent-text" />
      <View className="flex-1">
        <Text variant="captionStrong" color="accent-text">
          {t(isAssisted ? 'guidance.increase.assistedTitle' : 'guidance.increase.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('guidance.increase.lastTimeReason', { reps })}
        </Text>
      </View>
    </View>
  );
}

import { Button, FadeIn, IconButton, List, Pressable, Text, useIsNarrowScreen } from '@trisplit/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/doubleTap';
import type { Database } from '@/data/database';
import { readExercise } from '@/data/exercises';
import { readProgramSlots, type ProgramSlotDetail } from '@/data/programSlots';
import type { Day } from '@/domain/model';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSlotActions } from '../useSlotActions';
import { useThrottle } from '../useThrottle';

function readAlternatives(database: Database, day: Day, alternativeIds: string[]) {
  const slots = readProgramSlots(database, day);
  return alternativeIds.map((id) => ({
    alternative: readExercise(database, id),
    isInDay: slots.some((slot) => slot.exerciseId === id),
  }));
}

type SlotAlternativesProps = { slot: ProgramSlotDetail };

/** The expanded part of a slot's card. */
export function SlotAlternatives({ slot }: SlotAlternativesProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const alternatives = useQuery(readAlternatives, slot.day, slot.alternativeIds);
  const actions = useSlotActions(slot);
  // A swap or removal moves another button under the second tap of a double tap.
  const runThrottled = useThrottle(DOUBLE_TAP_INTERVAL_MS);
  const day = t(`training.day.${slot.day}`);
  return (
    <FadeIn className="px-[15px] pb-[15px]">
      <Text role="heading" variant="section" color="muted" className="pt-1.5 pb-0.5">
        {t('program.alternatives.title')}
      </Text>
      {alternatives.length === 0 && (
        <Text color="muted" className="py-1.5">
          {t('program.alternatives.empty')}
        </Text>
      )}
      <List>
        {alternatives.map(({ alternative, isInDay }) => (
          <View key={alternative.id} className="-mr-3 flex-row items-center">
            <Pressable
              className="min-h-12 flex-1 justify-center py-1.5"
              onPress={() =>
                navigation.navigate('ExerciseDetail', { source: 'catalog', id: alternative.id })
              }
            >
              <Text variant="label">{alternative.name}</Text>
              {isInDay && (
                <Text variant="caption" color="muted">
                  {t('program.alternatives.inDay', { day })}
                </Text>
              )}
            </Pressable>
            <IconButton
              icon={ArrowLeftRight}
              variant="ghost"
              aria-label={t('program.alternatives.swap', { exercise: alternative.name })}
              disabled={isInDay}
              onPress={() => runThrottled(() => actions.handleSwap(alternative))}
            />
            <IconButton
              icon={X}
              variant="ghost"
              aria-label={t('program.alternatives.remove', { exercise: alternative.name })}
              onPress={() => runThrottled(() => actions.handleRemoveAlternative(alternative))}
            />
          </View>
        ))}
      </List>
      <View className="flex-row flex-wrap gap-2 pt-1.5">
        <Button
          label={t('program.alternatives.add')}
          icon={isNarrowScreen ? undefined : Plus}
          variant="secondary"
          size="medium"
          className="grow"
          onPress={actions.handleAddAlternative}
        />
        <Button
          label={t('common.remove')}
          aria-label={t('program.removeLabel', { exercise: slot.exercise.name, day })}
          variant="danger"
          size="medium"
          onPress={() => runThrottled(actions.handleRemoveSlot)}
        />
      </View>
    </FadeIn>
  );
}

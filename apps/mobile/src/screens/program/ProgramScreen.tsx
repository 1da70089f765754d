import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Button, Screen, ScreenHeader } from '@trisplit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayControl } from '@/components/DayControl';
import { readProgramSlots } from '@/data/programSlots';
import { sumBy } from '@/domain/collections';
import { useQuery } from '@/hooks/useQuery';
import type { TabParamList } from '@/navigation/routes';
import { EmptyDay } from './components/EmptyDay';
import { SlotList } from './components/SlotList';
import { useAddExercise } from './useAddExercise';

type ProgramScreenProps = BottomTabScreenProps<TabParamList, 'Program'>;

export function ProgramScreen({ route, navigation }: ProgramScreenProps) {
  const { t } = useTranslation();
  const day = route.params?.day ?? 'push';
  const slots = useQuery(readProgramSlots, day);
  const addExercise = useAddExercise(day, slots);
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Program')}
        caption={t('program.caption', {
          exercises: t('training.exerciseCount', { count: slots.length }),
          sets: t('training.setCount', { count: sumBy(slots, (slot) => slot.sets) }),
        })}
      >
        <Button
          label={t('program.add')}
          aria-label={t('program.addLabel', { day: t(`training.day.${day}`) })}
          icon={Plus}
          size="medium"
          onPress={addExercise}
        />
      </ScreenHeader>
      <View className="px-5 pt-1 pb-[5px]">
        <DayControl
          day={day}
          optionRole="tab"
          onChange={(selectedDay) => navigation.setParams({ day: selectedDay })}
        />
      </View>
      {slots.length === 0 ? (
        <EmptyDay day={day} onAddExercise={addExercise} />
      ) : (
        <SlotList key={day} day={day} slots={slots} />
      )}
    </Screen>
  );
}

import { Icon, PressableCard, Text } from '@trisplit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type CreateExerciseCardProps = { name: string; onPress: () => void };

export function CreateExerciseCard({ name, onPress }: CreateExerciseCardProps) {
  const { t } = useTranslation();
  return (
    <PressableCard className="mx-5 mt-2.5 flex-row items-center gap-3 p-3" onPress={onPress}>
      <View className="size-[52px] items-center justify-center rounded-thumbnail bg-accent">
        <Icon icon={Plus} size={24} color="accent-foreground" />
      </View>
      <Text variant="heading" className="flex-1" numberOfLines={3}>
        {name === '' ? t('exercisePicker.createOwn') : t('exercisePicker.createNamed', { name })}
      </Text>
    </PressableCard>
  );
}

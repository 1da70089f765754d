import { Button, Icon, PressableCard, Text } from '@trisplit/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type NoteCardProps = { note: string; onPress: () => void };

/** A note that opens its editor, or the button that adds one while `note` is empty. */
export function NoteCard({ note, onPress }: NoteCardProps) {
  const { t } = useTranslation();
  if (note === '') {
    return <Button label={t('notes.add')} icon={StickyNote} variant="surface" onPress={onPress} />;
  }
  return (
    <PressableCard aria-label={t('notes.edit', { note })} className="gap-1" onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text variant="section" color="muted">
          {t('notes.label')}
        </Text>
        <Icon icon={Pencil} size={14} color="muted" />
      </View>
      <Text>{note}</Text>
    </PressableCard>
  );
}

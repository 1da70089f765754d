import { Card, DragHandle, IconButton, Pressable, Text, useIsNarrowScreen } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { twJoin } from 'tailwind-merge';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { ProgramSlotDetail } from '@/data/programSlots';
import { useFormatter } from '@/hooks/useFormatter';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatPrescription } from '@/i18n/formatText';
import { SlotAlternatives } from './SlotAlternatives';

type SlotCardProps = {
  slot: ProgramSlotDetail;
  slotCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (position: number) => void;
};

export function SlotCard({ slot, slotCount, isExpanded, onToggle, onMove }: SlotCardProps) {
  const { t } = useTranslation();
  const { formatLoad } = useFormatter();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const { exercise } = slot;

  const moves = [
    { name: 'moveUp', label: t('program.reorder.moveUp'), position: slot.position - 1 },
    { name: 'moveDown', label: t('program.reorder.moveDown'), position: slot.position + 1 },
  ].filter(({ position }) => position >= 0 && position < slotCount);
  const moveActionProps = {
    accessibilityActions: moves.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      const move = moves.find(({ name }) => name === nativeEvent.actionName);
      if (move) onMove(move.position);
    },
  };

  return (
    <View className="px-5 py-[5px]">
      <Card
        className={twJoin(
          'p-0',
          isDragging && 'border-accent-text [box-shadow:var(--overlay-shadow)]',
        )}
      >
        <View className="flex-row items-center pr-[3px]">
          <DragHandle
            aria-label={t('program.reorder.handle', { exercise: exercise.name })}
            isDragging={isDragging}
            onDragStart={startDrag}
            {...moveActionProps}
          />
          <Pressable
            className="flex-1 flex-row items-center gap-3 py-2.5"
            onPress={() => navigation.navigate('ExerciseDetail', { source: 'slot', id: slot.id })}
            {...moveActionProps}
          >
            <ExerciseThumbnail exercise={exercise} size={isNarrowScreen ? 44 : 56} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={isExpanded ? undefined : 2}>
                {exercise.name}
              </Text>
              <Text variant="caption" color="muted">
                {`${formatPrescription(slot)} · ${formatLoad(slot.weightKg, exercise.loadType)}`}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            variant="ghost"
            aria-label={t('program.alternatives.toggle', { exercise: exercise.name })}
            aria-expanded={isExpanded}
            className="h-auto self-stretch"
            onPress={onToggle}
          />
        </View>
        {isExpanded && <SlotAlternatives slot={slot} />}
      </Card>
    </View>
  );
}

import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type FlatList } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { moveSlot } from '@/application/program/dayOperations';
import type { ProgramSlotDetail } from '@/data/programSlots';
import type { Day } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { ResetDayButton } from './ResetDayButton';
import { SlotCard } from './SlotCard';

/** Replaces the library's translucent dragged cell, through which other cards' text would show. */
const CELL_ANIMATIONS = { opacity: 1 };
/** The list must have measured an expanded card before it can scroll to the card's end. */
const SCROLL_DELAY_MS = 100;

type SlotListProps = { day: Day; slots: ProgramSlotDetail[] };

export function SlotList({ day, slots }: SlotListProps) {
  const { t } = useTranslation();
  const { playImpact } = useAppContext().services.haptics;
  const runOperation = useOperation();
  const listRef = useRef<FlatList<ProgramSlotDetail>>(null);
  const measuredSlotsRef = useRef(slots);
  const [expandedSlotId, setExpandedSlotId] = useState<string | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const playDragImpact = useCallback(() => {
    'worklet';
    scheduleOnRN(playImpact);
  }, [playImpact]);

  function reorderSlots({ from, to }: ReorderableListReorderEvent) {
    const slot = slots[from];
    if (slot && runOperation(moveSlot, slot.id, to)) {
      AccessibilityInfo.announceForAccessibility(
        t('program.reorder.moved', {
          exercise: slot.exercise.name,
          number: to + 1,
          total: slots.length,
        }),
      );
    } else {
      setFailedMoveCount(failedMoveCount + 1);
    }
  }

  const scrollToExpandedSlot = useEffectEvent(() => {
    const index = slots.findIndex((slot) => slot.id === expandedSlotId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 1 });
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => scrollToExpandedSlot(), SCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [expandedSlotId]);

  function scrollToAppendedSlot(_contentWidth: number, contentHeight: number) {
    const previousSlots = measuredSlotsRef.current;
    measuredSlotsRef.current = slots;
    const isAppended =
      slots.length > previousSlots.length && slots.at(-2)?.id === previousSlots.at(-1)?.id;
    if (isAppended) listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  return (
    <ReorderableList
      // The cells keep their dragged offsets until they remount, so a failed move remounts the list.
      key={failedMoveCount}
      ref={listRef}
      data={slots}
      keyExtractor={(slot) => slot.id}
      renderItem={({ item: slot, index }) => (
        <SlotCard
          slot={slot}
          slotCount={slots.length}
          isExpanded={slot.id === expandedSlotId}
          onToggle={() => setExpandedSlotId(slot.id === expandedSlotId ? null : slot.id)}
          onMove={(position) => reorderSlots({ from: index, to: position })}
        />
      )}
      ListFooterComponent={<ResetDayButton day={day} />}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToAppendedSlot}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
      onDragStart={playDragImpact}
      onIndexChange={playDragImpact}
      onReorder={reorderSlots}
    />
  );
}

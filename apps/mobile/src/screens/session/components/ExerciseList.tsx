import { Button, useBottomInset } from '@trisplit/ui';
import { Fragment, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ActiveSession } from '@/domain/model';
import { findLastLoggedSet, hasPendingSets } from '@/domain/setChips';
import { useEndSession } from '../useEndSession';
import { CollapsedExerciseCard } from './CollapsedExerciseCard';
import { ExpandedExerciseCard } from './ExpandedExerciseCard';
import { RepCorrectionRow } from './RepCorrectionRow';
import { RestAlertBanner } from './RestAlertBanner';

/** Space kept above the expanded card when it fits: a collapsed card with its correction row. */
const PRECEDING_CARD_HEIGHT = 170;
const CARD_GAP = 10;

type ExerciseListProps = {
  session: ActiveSession;
  expandedId: string | undefined;
  /** The height of the bar that floats over the end of the list. */
  bottomInset: number;
  onExpand: (sessionExerciseId: string) => void;
};

export function ExerciseList({ session, expandedId, bottomInset, onExpand }: ExerciseListProps) {
  const { t } = useTranslation();
  const { requestFinish } = useEndSession(session);
  const isMotionReduced = useReducedMotion();
  const paddingBottom = Math.max(bottomInset, useBottomInset());
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeightRef = useRef(0);
  const scrolledIdRef = useRef<string>(undefined);
  const lastSet = findLastLoggedSet(session);

  function scrollToExpandedCard({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (scrolledIdRef.current === expandedId) return;
    scrolledIdRef.current = expandedId;
    const spareHeight = Math.max(
      viewportHeightRef.current - paddingBottom - layout.height,
      CARD_GAP,
    );
    const y = Math.max(layout.y - Math.min(spareHeight, PRECEDING_CARD_HEIGHT), 0);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      onLayout={({ nativeEvent }) => (viewportHeightRef.current = nativeEvent.layout.height)}
    >
      <View className="gap-2.5 px-5 pt-1 pb-3">
        {session.exercises.map((activeExercise) => {
          const { id } = activeExercise;
          const correctionRow = lastSet?.sessionExerciseId === id && (
            <RepCorrectionRow entry={lastSet} />
          );
          return id === expandedId ? (
            <Fragment key={id}>
              <ExpandedExerciseCard activeExercise={activeExercise} onLayout={scrollToExpandedCard}>
                {correctionRow}
              </ExpandedExerciseCard>
              {/* Below the card, the banner neither moves nor covers the set chips. */}
              <RestAlertBanner />
            </Fragment>
          ) : (
            <CollapsedExerciseCard
              key={id}
              activeExercise={activeExercise}
              onExpand={() => onExpand(id)}
            >
              {correctionRow}
            </CollapsedExerciseCard>
          );
        })}
        {!session.exercises.some(hasPendingSets) && (
          <Button label={t('session.finish.confirm')} onPress={requestFinish} />
        )}
      </View>
    </ScrollView>
  );
}

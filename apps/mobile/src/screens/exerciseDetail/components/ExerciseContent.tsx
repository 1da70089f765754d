import { SegmentedControl, useBottomInset } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { countExerciseHistory, HISTORY_PAGE_SIZE } from '@/data/exerciseHistory';
import { createIndices } from '@/domain/collections';
import { useQuery } from '@/hooks/useQuery';
import type { ExerciseSubject } from '../exerciseSubject';
import { Gallery } from './gallery/Gallery';
import { HistoryPage } from './HistoryPage';
import { HistoryTab } from './HistoryTab';
import { HowToTab } from './HowToTab';
import { PrescriptionTab } from './prescription/PrescriptionTab';

const TABS = ['howTo', 'prescription', 'history'] as const;

/** The gallery and the tabs, as the header of a virtualized list of the later history pages. */
export function ExerciseContent({ exercise, plan }: ExerciseSubject) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [tab, setTab] = useState<(typeof TABS)[number]>('howTo');
  const sessionCount = useQuery(countExerciseHistory, exercise.id);
  const historyPageCount = tab === 'history' ? Math.ceil(sessionCount / HISTORY_PAGE_SIZE) : 0;
  const tabs = plan ? TABS : TABS.filter((value) => value !== 'prescription');

  return (
    <FlatList
      data={createIndices(historyPageCount).slice(1)}
      keyExtractor={String}
      renderItem={({ item }) => <HistoryPage exercise={exercise} pageIndex={item} />}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View>
          <View className="gap-2.5 px-5 pt-1 pb-2.5">
            <Gallery exercise={exercise} />
            <SegmentedControl
              aria-label={t('exerciseDetail.sections')}
              optionRole="tab"
              options={tabs.map((value) => ({ value, label: t(`exerciseDetail.tab.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'howTo' && <HowToTab exercise={exercise} />}
            {tab === 'prescription' && plan && <PrescriptionTab exercise={exercise} plan={plan} />}
          </View>
          {tab === 'history' && <HistoryTab exercise={exercise} sessionCount={sessionCount} />}
        </View>
      }
    />
  );
}

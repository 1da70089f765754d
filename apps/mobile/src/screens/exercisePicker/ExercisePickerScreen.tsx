import { IconButton, Screen, SearchField, Text, useBottomInset } from '@trisplit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BackHeader } from '@/components/BackHeader';
import type { Database } from '@/data/database';
import { readProgramSlots } from '@/data/programSlots';
import { getNameKey } from '@/domain/exerciseName';
import { NO_FILTERS } from '@/domain/exerciseSearch';
import type { Day, Exercise } from '@/domain/model';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { CreateExerciseCard } from './components/CreateExerciseCard';
import { FilterBar } from './components/FilterBar';
import { NoResults } from './components/NoResults';
import { PickerRow } from './components/PickerRow';
import { useExerciseSections, type ExerciseSection } from './useExerciseSections';
import { useRetainedRequest } from './useRetainedRequest';

/** The number of viewport heights that the list keeps mounted. */
const WINDOW_SIZE = 5;

function readDayExerciseIds(database: Database, day: Day | undefined): string[] {
  return day ? readProgramSlots(database, day).map((slot) => slot.exerciseId) : [];
}

export function ExercisePickerScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const request = useRetainedRequest();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = searchText.trim();
  const sections = useExerciseSections(request, query, filters);
  const dayExerciseIds = useQuery(readDayExerciseIds, request.day);
  const paddingBottom = useKeyboardState((state) => state.height) + useBottomInset();
  const listRef = useRef<SectionList<Exercise, ExerciseSection>>(null);

  // A new search starts at its best match, not at the previous scroll offset.
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query, filters]);

  const selectExercise = useCallback(
    (exerciseId: string) => {
      // The second tap of a double tap arrives during the exit transition.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.goBack();
      request.onSelect(exerciseId);
    },
    [navigation, request],
  );

  const openForm = () => navigation.navigate('ExerciseForm', { initialName: query });
  const canCreate = request.allowedIds === undefined;
  const createCard = canCreate ? <CreateExerciseCard name={query} onPress={openForm} /> : undefined;
  const bestMatch = sections[0]?.data[0];
  const isExactMatch = bestMatch && getNameKey(bestMatch.name) === getNameKey(query);

  return (
    <Screen>
      <BackHeader title={request.title}>
        {canCreate && (
          <IconButton
            icon={Plus}
            variant="surface"
            aria-label={t('exercisePicker.create')}
            onPress={openForm}
          />
        )}
      </BackHeader>
      <View className="gap-1.5 px-5 pb-1">
        <SearchField
          label={t('exercisePicker.search')}
          clearLabel={t('exercisePicker.clearSearch')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <SectionList
        ref={listRef}
        sections={sections}
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="section" color="muted" className="px-6 pt-4 pb-2.5">
            {section.title}
          </Text>
        )}
        renderItem={({ item: exercise, index, section }) => (
          <PickerRow
            exercise={exercise}
            containingDay={dayExerciseIds.includes(exercise.id) ? request.day : undefined}
            isDisabled={request.disabledIds?.includes(exercise.id) ?? false}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onSelect={selectExercise}
          />
        )}
        // Without results the card comes first, where the keyboard cannot cover it.
        ListHeaderComponent={bestMatch ? undefined : createCard}
        ListFooterComponent={bestMatch && !isExactMatch ? createCard : undefined}
        ListEmptyComponent={
          <NoResults
            hasFilters={filters.muscle !== null || filters.equipment !== null}
            canCreate={canCreate}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
      />
    </Screen>
  );
}

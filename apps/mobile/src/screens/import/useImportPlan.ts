import { useMemo, useState } from 'react';
import { previewImport } from '@/application/csv/previewImport';
import type { CsvFile } from '@/domain/csv/parseCsvFile';
import { DEFAULT_CHOICES, planImport } from '@/domain/csv/planImport';
import type { Day, Exercise } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';

/** Holds the user's answers about `file`, and derives what importing it would write. */
export function useImportPlan(file: CsvFile) {
  const { database, store } = useAppContext();
  const [unit, setUnit] = useState(() => store.getState().settings.unit);
  const [dateOrder, setDateOrder] = useState(file.dateOrder);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);

  const preview = useMemo(
    () => dateOrder && previewImport(database, file, unit, dateOrder),
    [database, file, unit, dateOrder],
  );
  const plan = useMemo(() => preview && planImport(preview, choices), [preview, choices]);

  function chooseExercise(key: string, exercise: Exercise | null) {
    setChoices((current) => ({
      ...current,
      exercisesByKey: new Map(current.exercisesByKey).set(key, exercise),
    }));
  }

  function chooseDay(key: string, day: Day) {
    setChoices((current) => ({ ...current, daysByKey: new Map(current.daysByKey).set(key, day) }));
  }

  return {
    unit,
    dateOrder,
    choices,
    preview,
    plan,
    setUnit,
    setDateOrder,
    chooseExercise,
    chooseDay,
  };
}

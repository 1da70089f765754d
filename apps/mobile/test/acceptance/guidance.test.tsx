import { screen } from '@testing-library/react-native';
import { buildSets, configureSlot, logNextSet } from '@test/builders';
import { addExerciseHistory } from '@test/guidanceBuilders';
import { fillField, getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { startSession } from '@/application/session/sessionLifecycle';

const TOP_REPS = [12, 12, 12];
const STALLED_REPS = [8, 7, 6];

/** Launches into Push with bench press at 100 kg, after sessions with `historyReps` at 100 kg. */
function renderSession(historyReps: number[][] = [], loggedReps: number[] = []) {
  return renderApp((context) => {
    configureSlot(context, { weightKg: 100 });
    configureSlot(context, { weightKg: 25 }, 'incline-dumbbell-press');
    addExerciseHistory(
      context,
      historyReps.map((reps) => buildSets(100, reps)),
    );
    startSession(context, 'push');
    for (const set of buildSets(100, loggedReps)) logNextSet(context, set);
  });
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

describe('suggestions', () => {
  it('explains "Ready for more" until the weight is raised', async () => {
    await renderSession([TOP_REPS]);
    expect(screen.getByText('12 reps in every set last time')).toBeOnTheScreen();

    await pressButton(/^Increase weight of Bench Press/);

    expect(screen.queryByText('Ready for more')).toBeNull();
  });

  it('raises the next workout’s weight from the summary in one tap', async () => {
    await renderSession([], TOP_REPS);

    await pressButtons('Finish', 'Finish workout', /^Increase weight of Bench Press/);
    await pressButtons('Done', /^Start Push/);

    expect(getButton('Edit weight, 102.5 kg')).toBeOnTheScreen();
  });

  it('applies a deload in one tap', async () => {
    await renderSession([STALLED_REPS, STALLED_REPS, STALLED_REPS]);

    await pressButton('Deload to 90 kg');

    expect(getButton('Edit weight, 90 kg')).toBeOnTheScreen();
  });

  it('hides a dismissed deload', async () => {
    await renderSession([STALLED_REPS, STALLED_REPS, STALLED_REPS]);

    await pressButton('Dismiss deload');

    expect(screen.queryByText('Time to deload?')).toBeNull();
  });
});

describe('plates and warm-ups', () => {
  it('loads the bar and plates chosen in Settings', async () => {
    await renderApp((context) => configureSlot(context, { weightKg: 75 }));
    await pressControl('tab', 'Settings');
    await pressButton(/^Bar and plates/);

    fillField('Bar weight', '15');
    await pressControl('checkbox', '25 kg plates');
    await pressButton('Save');
    await pressControl('tab', 'Home');
    await pressButton(/^Start Push/);

    expect(getButton('Per side: 20 + 10')).toBeOnTheScreen();
  });

  it('offers the nearest loadable weight', async () => {
    await renderApp((context) => configureSlot(context, { weightKg: 102 }));

    await pressButtons(/^Start Push/, /^Per side: 25 \+ 15 \+ 1.25/, 'Use 102.5 kg', 'Close');

    expect(getButton('Edit weight, 102.5 kg')).toBeOnTheScreen();
  });

  it('toggles a warm-up of an exercise without a plate line', async () => {
    await renderSession();
    await pressButtons(/^Incline Dumbbell Press/, 'Workout options', /^Warm-up/);
    const name = 'Warm-up 1, 10 kg, 10 reps';

    await pressControl('checkbox', name);
    expect(screen.getByRole('checkbox', { name })).toBeChecked();

    await pressControl('checkbox', name);
    expect(screen.getByRole('checkbox', { name })).not.toBeChecked();
  });
});

it('shows a record on its chip, in the summary, in the Journal and in Exercise detail', async () => {
  await renderSession([[8, 8, 8]], [9]);
  expect(getButton(/^Set 1, done.*personal record$/)).toBeOnTheScreen();

  await pressButtons('Finish', 'Finish workout');
  expect(screen.getByText('Estimated 1RM 130 kg')).toBeOnTheScreen();

  await pressButton('Done');
  await pressControl('tab', 'Journal');
  await pressButton(/^Push, .*1 record$/);
  expect(getButton(/^Set 1 of Bench Press.*personal record$/)).toBeOnTheScreen();

  await pressButton(/^Bench Press/);
  await pressControl('tab', 'History');
  expect(getButton('130 kg')).toBeOnTheScreen();
});

it('compares the summary’s volume with the last workout of that day', async () => {
  await renderSession([[9, 8, 8]], [9, 9, 8]);

  await pressButtons('Finish', 'Finish workout');

  expect(screen.getByText('Volume, up 4%')).toBeOnTheScreen();
});

describe('notes', () => {
  async function typeExerciseNote(text) {
    await renderSession();
    await pressButtons('Workout options', /^Add a note/);
    fillField('Note', text);
  }

  it('shows an exercise note in the expanded row', async () => {
    await typeExerciseNote(' seat 4 ');

    await pressButton('Save');

    expect(getButton('Edit note: seat 4')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await typeExerciseNote('seat 4');

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByDisplayValue('seat 4')).toBeOnTheScreen();
  });

  it('refuses a note over the length limit', async () => {
    await typeExerciseNote('a'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 2,000 characters/);
    expect(getButton('Save')).toBeDisabled();
  });

  it('shows the summary’s note on the workout’s Journal page', async () => {
    await renderSession([], [8]);
    await pressButtons('Finish', 'Finish workout', 'Add a note');

    fillField('Note', 'Slept well');
    await pressButtons('Save', 'Done');
    await pressControl('tab', 'Journal');
    await pressButton(/^Push, /);

    expect(getButton('Edit note: Slept well')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { addFinishedSession, BENCH_PRESS, buildSets } from '@test/builders';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  renderApp,
} from '@test/renderApp';

type SessionOptions = Parameters<typeof addFinishedSession>[1];

async function openJournal(...sessions: SessionOptions[]) {
  await renderApp((context) => sessions.forEach((options) => addFinishedSession(context, options)));
  await pressControl('tab', 'Journal');
}

/** Opens a Push session, by default of 21 January with three sets of 60 kg × 8. */
async function openSession(options?: SessionOptions) {
  await openJournal(options);
  await pressButton(/^Push, /);
}

async function chooseMenuItem(name: string | RegExp) {
  await pressButton('Edit workout');
  await pressButton(name);
}

describe('calendar', () => {
  it('opens on the latest date with a workout and lists each of its sessions', async () => {
    await openJournal(
      { day: 'pull', startedAt: new Date(2027, 0, 4, 18) },
      { day: 'push', startedAt: new Date(2027, 0, 18, 7) },
      { day: 'legs', startedAt: new Date(2027, 0, 18, 18) },
    );

    expect(getButton(/ 18 January: Push, Legs$/)).toBeSelected();
    expect(screen.getAllByRole('button', { name: /, 50 min, 3 sets, 1,440 kg$/ })).toHaveLength(2);
  });

  it('jumps to a month of another year and back to today', async () => {
    await openJournal({ startedAt: new Date(2026, 2, 9, 18) });

    await pressButton(/choose a month/);
    await pressButton('Previous year');
    await pressButton('March 2026: 1 workout');
    expect(getButton(/ 9 March: Push$/)).toBeSelected();

    await pressButton('Today');
    expect(getButton(/^Today, .* 22 January: no workout$/)).toBeSelected();
  });

  it('leads from a month without workouts to the latest workout', async () => {
    await openJournal({ startedAt: new Date(2024, 4, 6, 18) });

    await pressButton('Show latest workout');

    expect(screen.getByText('1 workout in May 2024')).toBeOnTheScreen();
  });
});

describe('sets', () => {
  it('shows a warm-up set without counting it', async () => {
    const warmupSet = { weightKg: 20, reps: 10, isWarmup: true };

    await openSession({ sets: { [BENCH_PRESS]: [warmupSet, ...buildSets(60, [8])] } });

    expect(getButton('Warm-up 1 of Bench Press, 20 kg, 10 reps')).toBeOnTheScreen();
    expect(screen.getByText('1 set · 480 kg')).toBeOnTheScreen();
  });

  it('shows a corrected set in the Journal after going back', async () => {
    await openSession();

    await pressButton(/^Set 3 of/);
    fillField('Reps', '6');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('60 kg × 8, 8, 6')).toBeOnTheScreen();
  });

  it('starts an added set from the values of the last set', async () => {
    await openSession({ sets: { [BENCH_PRESS]: buildSets(60, [10, 9]) } });

    await pressButton('Add a set to Bench Press');
    await pressButton('Save');

    expect(getButton('Set 3 of Bench Press, 60 kg, 9 reps')).toBeOnTheScreen();
  });

  it('adds an exercise from the picker with its first set', async () => {
    await openSession();

    await pressButton('Add exercise');
    await pressButton(/^Arnold Press/);
    await advanceTime(1);
    fillField('Weight', '20');
    await pressButton('Save');

    expect(getButton('Set 1 of Arnold Press, 20 kg, 8 reps')).toBeOnTheScreen();
  });

  it('removes a set after a confirmation', async () => {
    await openSession();

    await pressButton(/^Set 1 of/);
    await pressButton('Remove set');
    await pressButton('Remove');

    expect(screen.getByText('2 sets · 960 kg')).toBeOnTheScreen();
  });

  it('offers to delete the session when its only set is removed', async () => {
    await openSession({ sets: { [BENCH_PRESS]: buildSets(60, [8]) } });

    await pressButton(/^Set 1 of/);
    await pressButton('Remove set');

    expect(getButton('Delete workout')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('stays selected in the Journal after its date is corrected', async () => {
    await openSession();

    await chooseMenuItem(/^Change date/);
    await pressButton('Previous month');
    await pressButton(/ 30 December/);
    await pressButton('Move to 30 Dec 2026');
    await pressButton('Back');

    expect(getButton(/ 30 December: Push$/)).toBeSelected();
  });

  it('cannot be moved past today', async () => {
    await openSession();

    await chooseMenuItem(/^Change date/);

    expect(getButton(/ 22 January/)).toBeEnabled();
    expect(getButton(/ 23 January/)).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  it('updates the average on Home after its duration is corrected', async () => {
    await openSession({ durationSec: null });

    await chooseMenuItem(/^Change duration/);
    fillField('Duration', '45');
    await pressButton('Save');
    await pressButton('Back');
    await pressControl('tab', 'Home');

    expect(getButton(/^Start Push/)).toHaveTextContent(/avg 45 min/);
  });

  it('is deleted after a confirmation that names it', async () => {
    await openSession();

    await chooseMenuItem('Delete workout');
    expect(screen.getByText('Delete Push on 21 Jan 2027?')).toBeOnTheScreen();
    await pressButton('Delete workout');

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });
});

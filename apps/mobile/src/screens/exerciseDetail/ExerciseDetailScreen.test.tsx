import { screen } from '@testing-library/react-native';
import {
  addFinishedSession,
  BENCH_PRESS,
  buildSets,
  configureSlot,
  getSlot,
  logNextSet,
} from '@test/builders';
import { addCustomExercise } from '@test/programBuilders';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  renderApp,
} from '@test/renderApp';
import { Image } from 'expo-image';
import { startSession } from '@/application/session/sessionLifecycle';

// Jest resolves every bundled image to the same value, so these sources are replaced with names.
jest.mock('@/components/exercise/demoAssets', () => ({
  DEMO_ASSETS: {
    'barbell-bench-press': { loop: 'loop', still: 'still', start: 'start', finish: 'finish' },
  },
}));

function renderSession(prepareSession?) {
  return renderApp((context) => {
    configureSlot(context, { weightKg: 100 });
    startSession(context, 'push');
    prepareSession?.(context);
  });
}

async function openBenchPress(prepareSession?) {
  const app = await renderSession(prepareSession);
  await pressButton(/^Bench Press/);
  return app;
}

/** Presses an item of the session menu and waits until the menu has closed. */
async function pressMenuItem(name) {
  await pressButton('Workout options');
  await pressButton(name);
  await advanceTime(1);
}

async function pickExercise(name) {
  fillField('Search exercises', name);
  await pressButton(new RegExp(`^${name}`));
}

const getHeading = (name) => screen.getByRole('heading', { name });
const listImageSources = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);

describe('gallery', () => {
  it('mounts only stills in the exercise list', async () => {
    await renderSession();

    expect(new Set(listImageSources())).toEqual(new Set(['still']));
  });

  it('plays the loop until it is paused', async () => {
    await openBenchPress();
    expect(listImageSources()).toContain('loop');

    await pressButton('Pause demo');

    expect(listImageSources()).not.toContain('loop');
  });

  it('opens the start and finish stills in full screen', async () => {
    await openBenchPress();

    await pressButton('Show full screen');

    expect(screen.getByText('Start position · 1 of 2')).toBeOnTheScreen();
  });

  it('requests a drawing only when its page is opened', async () => {
    const { services } = await openBenchPress();
    expect(services.imageCache.cachedUrls.size).toBe(0);

    await pressButton(/^Next picture/);

    expect([...services.imageCache.cachedUrls]).toEqual([
      expect.stringMatching(/bench-press\/frame-1\.png$/),
    ]);
  });

  it('loads a failed drawing, with its credit, on Retry', async () => {
    const { services } = await openBenchPress();
    services.imageCache.isOffline = true;
    await pressButton(/^Next picture/);
    services.imageCache.isOffline = false;

    await pressButton('Retry');

    expect(screen.getByText(/Workout Guide by Bryl Lim/)).toBeOnTheScreen();
  });
});

describe('sets and reps', () => {
  it('names the range of a set count that is outside it', async () => {
    await openBenchPress();
    await pressControl('tab', 'Sets & reps');

    await pressButton(/^Edit sets/);
    fillField('Sets', '11');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 1 to 10')).toBeOnTheScreen();
  });

  it('shows the slot weight when a logged set keeps it above the typed weight', async () => {
    await openBenchPress(logNextSet);
    await pressControl('tab', 'Sets & reps');

    await pressButton(/^Edit weight/);
    fillField('Weight', '80');
    await pressButton('Save');

    expect(getButton('Edit weight, 80 kg')).toHaveTextContent(/Next workout starts at 100 kg/);
  });

  it('saves the increment and the rest mode to the slot', async () => {
    const app = await openBenchPress();
    await pressControl('tab', 'Sets & reps');

    await pressControl('radio', 'Power 3:00');
    await pressButton(/^Increment/);
    fillField('Increment', '1,25');
    await pressButton('Save');

    expect(getSlot(app)).toMatchObject({ incrementKg: 1.25, restMode: 'power' });
  });
});

describe('history', () => {
  it('lists the sessions from newest to oldest', async () => {
    await openBenchPress((context) => {
      addFinishedSession(context, {
        startedAt: new Date(2027, 0, 14),
        sets: { [BENCH_PRESS]: buildSets(95, [8, 8]) },
      });
      addFinishedSession(context, { sets: { [BENCH_PRESS]: buildSets(100, [8, 7]) } });
    });

    await pressControl('tab', 'History');

    const [newestRow, oldestRow] = screen.getAllByRole('button', { name: /kg ×/ });
    expect(newestRow).toHaveTextContent(/^Yesterday.*100 kg × 8, 7/);
    expect(oldestRow).toHaveTextContent(/14 Jan.*95 kg × 8, 8/);
  });
});

describe('sources', () => {
  it('shows no slot controls for a catalog entry', async () => {
    await renderSession();
    await pressMenuItem(/^Add an exercise/);
    fillField('Search exercises', 'Bench Press');

    await pressButton('See the demo of Bench Press');

    expect(screen.getByText(/^Lie with your eyes under the bar/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Sets & reps' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
  });

  it('shows the new exercise of a slot after a swap', async () => {
    await renderApp();
    await pressControl('tab', 'Program');
    await pressButton(/^Bench Press/);

    await pressButton('Swap');
    await pressButton(/^Machine Chest Press/);

    expect(getHeading('Machine Chest Press')).toBeOnTheScreen();
  });

  it('returns to Program when its custom exercise is deleted', async () => {
    await renderApp(async (context) => {
      const { id } = await addCustomExercise(context, { name: 'Sled Push' });
      configureSlot(context, { exerciseId: id });
    });
    await pressControl('tab', 'Program');
    await pressButton(/^Sled Push/);

    await pressButton('Edit exercise');
    await pressButton('Delete exercise');
    await pressButton(/^Delete/);

    expect(getButton('Add exercise to Push')).toBeOnTheScreen();
  });
});

describe('today-only changes', () => {
  it('expands the substitute chosen in the picker and keeps the slot', async () => {
    const app = await renderSession();
    await pressButton('Details of Overhead Press');

    await pressButton('Swap');
    await pressControl('radio', 'Today only');
    await pressButton('Choose another exercise');
    await pickExercise('Bench Dip');

    expect(getHeading('Bench Dip')).toBeOnTheScreen();
    expect(getSlot(app, 'overhead-press').position).toBe(1);
  });

  it('resumes at the next set after a swap and a swap back', async () => {
    await renderSession(logNextSet);
    await pressMenuItem(/^Swap exercise/);
    await pressButton(/^Dumbbell Bench Press/);

    await pressMenuItem(/^Swap exercise/);
    await pressButton(/In your program/);

    expect(getHeading('Bench Press')).toBeOnTheScreen();
    expect(getButton(/^Set 2, target/)).toBeOnTheScreen();
    expect(screen.getByText(/1 of 18 sets/)).toBeOnTheScreen();
  });

  it('expands an added exercise until it is removed', async () => {
    await renderSession();
    await pressMenuItem(/^Add an exercise/);
    await pickExercise('Bench Dip');
    expect(getHeading('Bench Dip')).toBeOnTheScreen();

    await pressMenuItem(/^Remove exercise/);

    expect(getHeading('Bench Press')).toBeOnTheScreen();
    expect(screen.queryByText('Bench Dip')).toBeNull();
  });
});

import { act, screen } from '@testing-library/react-native';
import { configureSlot, logNextSet } from '@test/builders';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  renderApp,
} from '@test/renderApp';
import { moveClock } from '@test/testTime';
import { startSession } from '@/application/session/sessionLifecycle';

/** Launches into an active Push session, with `loggedSetCount` sets of bench press logged. */
function renderSession({ weightKg = 60, loggedSetCount = 0 } = {}) {
  return renderApp((context) => {
    configureSlot(context, { weightKg });
    startSession(context, 'push');
    for (let index = 0; index < loggedSetCount; index++) logNextSet(context);
  });
}

async function saveTypedWeight(text) {
  await pressButton(/^Edit weight/);
  fillField('Weight', text);
  await pressButton('Save');
}

describe('sets', () => {
  it('logs one set and opens nothing on a double tap', async () => {
    await renderSession();

    await pressButton(/^Set 1/);
    await pressButton(/^Set 1/);

    expect(screen.getByText(/1 of 18 sets/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('corrects the reps in one tap without restarting the timer', async () => {
    await renderSession({ loggedSetCount: 1 });
    await advanceTime(10);

    await pressControl('radio', '6 reps');

    expect(getButton(/^Set 1, done, 6 reps/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('1:20');
  });

  it('expands the next exercise after the last set and keeps the correction row', async () => {
    await renderSession({ loggedSetCount: 2 });

    await pressButton(/^Set 3/);
    await advanceTime(1);

    expect(screen.getByRole('heading', { name: 'Overhead Press' })).toBeOnTheScreen();
    expect(screen.getByText('Reps in set 3')).toBeOnTheScreen();
  });

  it('logs a pending set with the values saved in its editor', async () => {
    const { user } = await renderSession();

    await user.longPress(getButton(/^Set 1/));
    fillField('Reps', '15');
    fillField('Weight', '40');
    await pressButton('Save');

    expect(getButton('Set 1, done, 15 reps, 40 kg')).toBeOnTheScreen();
  });

  it('unlogs a set from its editor', async () => {
    await renderSession({ loggedSetCount: 1 });
    await advanceTime(1);

    await pressButton(/^Set 1/);
    await pressButton('Unlog set');

    expect(getButton(/^Set 1, target/)).toBeOnTheScreen();
  });

  it('adds a set for today from the menu', async () => {
    await renderSession();

    await pressButton('Workout options');
    await pressButton(/^Add a set/);

    expect(getButton(/^Set 4/)).toBeOnTheScreen();
  });

  it('shows an error, keeps earlier sets and logs nothing when the write throws', async () => {
    const { services } = await renderSession({ loggedSetCount: 1 });
    services.connection.onExecute = (source) => {
      if (source.startsWith('update "sessions"')) throw new Error('database or disk is full');
    };

    await pressButton(/^Set 2/);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(getButton(/^Set 1, done/)).toBeOnTheScreen();
    expect(getButton(/^Set 2, target/)).toBeOnTheScreen();
  });
});

describe('weight', () => {
  it.each(['65,5', '65.5'])('reads the typed weight %s as 65.5', async (text) => {
    await renderSession();

    await saveTypedWeight(text);

    expect(getButton('Edit weight, 65.5 kg')).toBeOnTheScreen();
  });

  it('refuses a weight above 1000 kg with the range', async () => {
    await renderSession();

    await saveTypedWeight('1000.01');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 0 to 1000 kg/);
  });

  it('tells how a typed weight will be rounded', async () => {
    await renderSession();
    await pressButton(/^Edit weight/);

    fillField('Weight', '13.75');

    expect(screen.getByText('Shown as 14 kg')).toBeOnTheScreen();
  });

  it('offers to apply a first weight to the sets logged at 0', async () => {
    await renderSession({ weightKg: 0, loggedSetCount: 1 });
    await saveTypedWeight('50');

    await pressButton('Change to 50 kg');

    expect(getButton('Set 1, done, 8 reps, 50 kg')).toBeOnTheScreen();
  });
});

describe('rest timer', () => {
  it('reopens with both sets and 50 s left after a kill 40 s into the rest', async () => {
    const { restartApp } = await renderSession();
    await pressButton(/^Set 1/);
    await pressButton(/^Set 2/);

    moveClock(40);
    await restartApp();

    expect(screen.getAllByRole('button', { name: /^Set \d, done, 8 reps/ })).toHaveLength(2);
    expect(screen.getByRole('timer')).toHaveTextContent('0:50');
  });

  it('shows "Rest over" with the next set at the deadline', async () => {
    await renderSession({ loggedSetCount: 1 });

    await advanceTime(90);

    expect(screen.getByText('Rest over')).toBeOnTheScreen();
    expect(screen.getByText('Bench Press, set 2 of 3, 60 kg')).toBeOnTheScreen();
  });

  it('shows the remaining time at once on return to the foreground', async () => {
    const { services } = await renderSession({ loggedSetCount: 1 });
    act(() => services.appLifecycle.setIsInForeground(false));

    moveClock(60);
    act(() => services.appLifecycle.setIsInForeground(true));

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it('re-renders only the clock texts on a tick', async () => {
    await renderSession({ loggedSetCount: 1 });
    await advanceTime(2);
    const getTextProps = () => screen.getAllByText(/./).map((text) => text.props);
    const propsBeforeTick = new Set(getTextProps());

    await advanceTime(1);

    const renderedTexts = getTextProps().filter((props) => !propsBeforeTick.has(props));
    expect(renderedTexts.map((props) => props.children)).toEqual(['0:03', '1:27']);
  });
});

describe('ending', () => {
  it('offers Discard when nothing is logged', async () => {
    await renderSession();

    await pressButton('Finish');
    await pressButton('Discard workout');

    expect(getButton(/^Start Push/)).toBeOnTheScreen();
  });

  it('names the logged sets before discarding them', async () => {
    await renderSession({ loggedSetCount: 2 });

    await pressButton('Workout options');
    await pressButton('Discard workout');

    expect(screen.getByText(/The 2 sets you logged will be deleted/)).toBeOnTheScreen();
  });

  it('shows the weight increases in the summary', async () => {
    await renderSession({ loggedSetCount: 1 });
    await pressButton(/^Increase weight of Bench Press/);

    await pressButton('Finish');
    await pressButton('Finish workout');

    expect(screen.getByText('60 → 62.5 kg')).toBeOnTheScreen();
  });

  it('offers 50 min when the last set was at 18:50 and Finish is the next morning', async () => {
    await renderSession();
    moveClock(50 * 60);
    await pressButton(/^Set 1/);
    moveClock(13 * 60 * 60);

    await pressButton('Finish');
    await pressButton('Finish workout at last set (50 min)');

    expect(screen.getByText('50 min')).toBeOnTheScreen();
  });

  it('keeps the screen on only while the session is shown', async () => {
    const { services } = await renderSession();
    expect(services.wakeLock.isHeld).toBe(true);

    await pressButton('Minimize workout');

    expect(services.wakeLock.isHeld).toBe(false);
  });
});

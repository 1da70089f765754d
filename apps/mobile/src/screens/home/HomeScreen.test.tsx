import { act, screen } from '@testing-library/react-native';
import { addFinishedSession, logNextSet } from '@test/builders';
import { createTestServices } from '@test/createTestContext';
import { getButton, launchApp, pressButton, pressControl, renderApp } from '@test/renderApp';
import { moveClock } from '@test/testTime';
import { changeSettings } from '@/application/changeSettings';
import { startSession } from '@/application/session/sessionLifecycle';

async function renderHomeWithActivePush() {
  await renderApp((context) => {
    startSession(context, 'push');
    logNextSet(context);
  });
  await pressButton('Minimize workout');
}

describe('day cards', () => {
  it('puts "Next up" on the day after the last finished one', async () => {
    await renderApp((context) => addFinishedSession(context, { day: 'push' }));

    expect(screen.getByText('Next up')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Pull' })).toBeOnTheScreen();
  });

  it('reads "Rest day" on the day after Pull in the 5-day schedule', async () => {
    await renderApp((context) => {
      changeSettings(context, { schedule: 'five' });
      addFinishedSession(context, { day: 'pull' });
    });

    expect(screen.getByText('Rest day')).toBeOnTheScreen();
  });

  it('refreshes the date on return to the foreground', async () => {
    const { services } = await renderApp();

    moveClock(24 * 60 * 60);
    act(() => services.appLifecycle.setIsInForeground(true));

    expect(screen.getByText(/^Saturday,? 23 January/)).toBeOnTheScreen();
  });
});

describe('setup card', () => {
  it('applies the chosen unit', async () => {
    await renderApp();

    await pressControl('radio', 'lb');
    await pressButton(/^Start Push/);

    expect(getButton('Increase weight of Bench Press by 5 lb')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp();

    await pressButton('Dismiss unit and schedule');
    await restartApp();

    expect(screen.queryByText('Your unit and schedule')).toBeNull();
  });
});

describe('active session', () => {
  it('shows Resume and the rest countdown above the tabs', async () => {
    await renderHomeWithActivePush();

    expect(getButton('Resume Push')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('1:30');
  });

  it('finishes Push and starts Pull in one step', async () => {
    await renderHomeWithActivePush();

    await pressButton(/^Start Pull/);
    await pressButton('Finish Push and start Pull');

    expect(screen.getByRole('heading', { name: 'Barbell Row' })).toBeOnTheScreen();
  });

  it('runs no Home query while the session screen covers it', async () => {
    const { services } = await renderApp((context) => startSession(context, 'push'));
    const statements = [];
    services.connection.onExecute = (source) => statements.push(source);

    await pressButton(/^Set 1/);

    expect(statements.filter((source) => source.includes('avg('))).toEqual([]);
  });
});

describe('launch', () => {
  it('holds the splash screen until the data is ready', async () => {
    const services = await createTestServices();

    const launch = launchApp(services);
    expect(services.splashScreen.isVisible).toBe(true);
    await launch;

    expect(services.splashScreen.isVisible).toBe(false);
  });

  it('restarts with the logged sets after a screen throws', async () => {
    const { services } = await renderApp((context) => {
      startSession(context, 'push');
      logNextSet(context);
      // React reports the error that the boundary catches.
      jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
      jest.spyOn(context.services, 'acquireWakeLock').mockImplementationOnce(() => {
        throw new Error('Native module is unavailable');
      });
    });

    await pressButton('Restart Trisplit');

    expect(await screen.findByRole('button', { name: /^Set 1, done/ })).toBeOnTheScreen();
    expect(services.loggedErrors).toHaveLength(1);
  });

  it('asks for an update when the database is from a newer version', async () => {
    const services = await createTestServices();
    services.connection.prepareStatement('PRAGMA user_version = 99').execute([]);

    await launchApp(services);

    expect(screen.getByText('Update Trisplit to continue')).toBeOnTheScreen();
  });

  it('opens Home on retry after the database failed to open', async () => {
    const services = await createTestServices();
    jest.spyOn(services, 'openSqlConnection').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await launchApp(services);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Start Push/ })).toBeOnTheScreen();
  });
});

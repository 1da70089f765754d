import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import type { Services } from '@/services/Services';
import { createTestContext, type TestContext } from './createTestContext';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the app over `services` and waits until it has launched. */
export async function launchApp(services: Services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Launches the app on a fresh install, after `prepareData` has stored the test's data. */
export async function renderApp(prepareData?: (context: TestContext) => unknown) {
  const context = await createTestContext();
  await prepareData?.(context);
  const { database, services } = context;
  await launchApp(services);

  /** Drops all in-memory state, as a process kill does, and launches on the same database. */
  async function restartApp() {
    screen.unmount();
    await launchApp(services);
  }

  return { database, services, restartApp, user: userEvent.setup() };
}

/** Runs the timers and promises that are due within `durationSec`. */
export async function advanceTime(durationSec: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Replaces the text of the field whose accessible name is `label`. */
export function fillField(label: string, text: string) {
  const field = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  fireEvent.changeText(field!, text);
}

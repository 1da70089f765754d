import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { Uniwind } from 'uniwind';
import { readSettings } from '@/data/settings';

async function renderSettings(prepareData) {
  const app = await renderApp(prepareData);
  await pressControl('tab', 'Settings');
  return app;
}

it('saves a schedule that is chosen by its cycle', async () => {
  await renderSettings();
  await pressButton(/^Schedule/);

  await pressControl('radio', /Push, Pull, Rest, Legs, Rest/);

  expect(getButton(/^Schedule/)).toHaveTextContent(/5-day/);
});

it('saves a default increment with a decimal comma', async () => {
  await renderSettings();
  await pressButton(/^Default increment/);

  fillField('Increment', '1,25');
  await pressButton('Save');

  expect(getButton(/^Default increment/)).toHaveTextContent(/1.25 kg/);
});

it('saves a preset rest duration for one mode', async () => {
  const { database } = await renderSettings();
  await pressButton(/^Power rest/);

  await pressControl('radio', '5:00');
  await pressButton('Save');

  expect(readSettings(database)).toMatchObject({ restHypertrophySec: 90, restPowerSec: 300 });
});

it.each(['14', '601', 'abc'])('refuses the rest duration "%s" with the range', async (text) => {
  const { database } = await renderSettings();
  await pressButton(/^Hypertrophy rest/);

  fillField('Seconds', text);
  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 15 to 600 s')).toBeOnTheScreen();
  expect(readSettings(database).restHypertrophySec).toBe(90);
});

it('applies the appearance at once', async () => {
  const setTheme = jest.spyOn(Uniwind, 'setTheme');
  await renderSettings();
  await pressButton(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(setTheme).toHaveBeenLastCalledWith('dark');
});

it('shows the state of both permissions', async () => {
  await renderSettings(
    ({ services }) => (services.restNotifier.permissions.exactAlarms = 'denied'),
  );

  expect(getButton(/^Notifications/)).toHaveTextContent(/On$/);
  expect(getButton(/^Alarms & reminders/)).toHaveTextContent(/Off$/);
});

it('shows an error when the test alert cannot be scheduled', async () => {
  const { services } = await renderSettings();
  jest
    .spyOn(services.restNotifier, 'scheduleTestNotification')
    .mockRejectedValue(new Error('Failed to schedule'));

  await pressButton('Send a test alert');

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
});

describe('feedback', () => {
  async function submitFeedback(text, composerChanges = {}) {
    const { services } = await renderSettings();
    Object.assign(services.feedbackComposer, composerChanges);
    await pressButton(/^About/);
    await pressButton(/^Send feedback/);
    fillField('Your message', text);
    await pressButton('Continue');
    return services.feedbackComposer.messages;
  }

  it('confirms a sent message, which holds the text and the app version', async () => {
    const messages = await submitFeedback('Add supersets ', { outcome: 'sent' });

    expect(messages).toEqual([
      { subject: 'Trisplit feedback', body: 'Add supersets\n\nTrisplit 1.0.0' },
    ]);
    expect(screen.getByText(/^Feedback sent/)).toBeOnTheScreen();
  });

  it('keeps the draft after cancelling and leaving the screen', async () => {
    await submitFeedback('Add supersets', { outcome: 'cancelled' });

    await pressButton('Back');
    await pressButton(/^Send feedback/);

    expect(screen.getByDisplayValue('Add supersets')).toBeOnTheScreen();
  });

  it('does not say "sent" when the outcome is unknown', async () => {
    await submitFeedback('Add supersets', { outcome: 'unknown' });

    expect(screen.getByText('Did you send it?')).toBeOnTheScreen();
    expect(screen.queryByText(/\bsent\b/)).toBeNull();
  });

  it('keeps the draft and shows an error when no app opens', async () => {
    await submitFeedback('Add supersets', {
      composeMessage: () => Promise.reject(new Error('No activity found')),
    });

    expect(screen.getByText('No app could be opened')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Add supersets')).toBeOnTheScreen();
  });

  it.each([
    ['Write a message first', ' \n'],
    ['Shorten your message to 2,000 characters. It has 2,001.', '💪'.repeat(2001)],
  ])('refuses an invalid draft with "%s"', async (expectedError, text) => {
    const messages = await submitFeedback(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(messages).toEqual([]);
  });
});

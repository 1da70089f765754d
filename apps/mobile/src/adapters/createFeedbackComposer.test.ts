import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { createFeedbackComposer } from './createFeedbackComposer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const ADDRESS = 'feedback@example.com';
const MESSAGE = { subject: 'Subject', body: 'Body' };

const share = jest.spyOn(Share, 'share');
const composeMessage = (address) => createFeedbackComposer(address).composeMessage(MESSAGE);

beforeEach(() => {
  jest.clearAllMocks();
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'sent' });
  share.mockResolvedValue({ action: Share.sharedAction });
});

it('opens the mail composer with the address and the message', async () => {
  await composeMessage(ADDRESS);

  expect(composeAsync).toHaveBeenCalledWith({ recipients: [ADDRESS], ...MESSAGE });
});

it('trusts the status "sent" only on iOS', async () => {
  expect(await composeMessage(ADDRESS)).toBe(Platform.OS === 'ios' ? 'sent' : 'unknown');
});

it.each([
  ['cancelled', 'cancelled'],
  ['saved', 'unknown'],
])('reports the mail status "%s" as "%s"', async (status, expected) => {
  composeAsync.mockResolvedValue({ status });

  expect(await composeMessage(ADDRESS)).toBe(expected);
});

it('opens the share sheet when there is no address', async () => {
  await composeMessage('');

  expect(share.mock.lastCall[0].message).toBe('Body');
});

it('shares the address with the message when there is no mail app', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await composeMessage(ADDRESS);

  expect(share.mock.lastCall[0].message).toBe(`To: ${ADDRESS}\n\nBody`);
});

it.each([
  [Share.sharedAction, 'unknown'],
  [Share.dismissedAction, 'cancelled'],
])('reports the share result "%s" as "%s"', async (action, expected) => {
  share.mockResolvedValue({ action });

  expect(await composeMessage('')).toBe(expected);
});

import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { i18n } from '@/i18n/i18n';
import type {
  FeedbackComposer,
  FeedbackMessage,
  FeedbackOutcome,
} from '@/services/FeedbackComposer';

async function composeMail(address: string, message: FeedbackMessage): Promise<FeedbackOutcome> {
  const { status } = await composeAsync({ recipients: [address], ...message });
  if (status === MailComposerStatus.CANCELLED) return 'cancelled';
  // Android always reports SENT.
  return status === MailComposerStatus.SENT && Platform.OS === 'ios' ? 'sent' : 'unknown';
}

async function shareMessage({ subject, body }: FeedbackMessage): Promise<FeedbackOutcome> {
  const { action } = await Share.share({ title: subject, message: body }, { subject });
  return action === Share.dismissedAction ? 'cancelled' : 'unknown';
}

export function createFeedbackComposer(
  address = process.env.EXPO_PUBLIC_FEEDBACK_EMAIL,
): FeedbackComposer {
  return {
    async composeMessage(message) {
      if (!address) return shareMessage(message);
      if (await isAvailableAsync()) return composeMail(address, message);
      // The share sheet has no recipient field.
      const recipientLine = i18n.t('about.feedback.recipient', { address });
      return shareMessage({ ...message, body: `${recipientLine}\n\n${message.body}` });
    },
  };
}

import type { FeedbackMessage, FeedbackOutcome } from '@/services/FeedbackComposer';

export function createFakeFeedbackComposer() {
  const composer = {
    outcome: 'unknown' as FeedbackOutcome,
    messages: [] as FeedbackMessage[],
    async composeMessage(message: FeedbackMessage): Promise<FeedbackOutcome> {
      composer.messages.push(message);
      return composer.outcome;
    },
  };
  return composer;
}

import type { FeedbackComposer } from '@/services/FeedbackComposer';

export function createFeedbackComposer(): FeedbackComposer {
  throw new Error('FeedbackComposer has no adapter');
}

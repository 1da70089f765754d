export type FeedbackComposer = object;

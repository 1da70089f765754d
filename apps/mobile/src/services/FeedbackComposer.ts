export type FeedbackMessage = { subject: string; body: string };

/** `unknown` means that another app received the message and did not report whether it sent it. */
export type FeedbackOutcome = 'sent' | 'cancelled' | 'unknown';

export type FeedbackComposer = {
  /** Opens the mail composer or the share sheet with `message`, and resolves when it closes. */
  composeMessage: (message: FeedbackMessage) => Promise<FeedbackOutcome>;
};

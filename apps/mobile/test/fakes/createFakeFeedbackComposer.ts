export function createFakeFeedbackComposer() {
  return {};
}

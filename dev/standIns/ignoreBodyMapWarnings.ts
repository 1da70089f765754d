const IGNORED_PATTERNS = [
  /^Unknown event handler property .* on(StartShouldSet)?Responder/,
  /^Received `%s` for a non-boolean attribute [^]* true accessible/,
];

/**
 * react-native-body-highlighter sets `onPress` and `accessible` on its SVG elements. In a browser,
 * react-native-svg passes them on as props that React DOM warns about. This drops those warnings.
 */
export function ignoreBodyMapWarnings(): void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    const message = args.map(String).join(' ');
    if (!IGNORED_PATTERNS.some((pattern) => pattern.test(message))) logError(...args);
  };
}

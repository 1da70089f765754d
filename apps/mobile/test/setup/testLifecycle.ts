import { format } from 'node:util';
import fc from 'fast-check';
import { TEST_START_TIME } from '../testTime';

// @gorhom/bottom-sheet 5.2 passes dependency arrays that Reanimated 4.7 ignores on native.
const IGNORED_WARNING = 'Dependencies should only be used on the web';

fc.configureGlobal({ seed: 20270122 });

let consoleMessages: string[] = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!message.includes(IGNORED_WARNING)) consoleMessages.push(message);
}

console.warn = recordMessage;
console.error = recordMessage;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});

import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { addFinishedSession } from './builders';
import { pressButton, pressControl, renderApp } from './renderApp';

const CONTROL_HANDLER_NAMES = ['onClick', 'onPress', 'onChangeText', 'onAccessibilityAction'];

/** Returns the host elements that a screen reader can reach and operate. */
function findControls() {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.accessible !== false &&
      CONTROL_HANDLER_NAMES.some((name) => element.props[name]) &&
      !isHiddenFromAccessibility(element),
  );
}

function describeControl(control) {
  const { role, accessibilityRole, accessibilityLabel } = control.props;
  const hasText = within(control).queryAllByText(/\S/).length > 0;
  return {
    role: control.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
    name: control.props['aria-label'] ?? accessibilityLabel ?? (hasText ? 'its text' : undefined),
  };
}

it.each([
  ['Home', 'Home', []],
  ['Session', 'Home', [/^Start Push/, /^Set 1/]],
  ['the weight sheet', 'Home', [/^Start Push/, /^Edit weight/]],
  ['the summary', 'Home', [/^Start Push/, /^Set 1/, 'Finish', 'Finish workout']],
  ['Journal', 'Journal', []],
  ['a finished session', 'Journal', [/^Push/]],
  ['Charts', 'Charts', []],
  ['Program', 'Program', []],
  ['Exercise detail', 'Program', [/^Bench Press/]],
  ['the exercise picker', 'Program', [/^Add/]],
  ['Settings', 'Settings', []],
  ['Backup', 'Settings', [/^Backup and restore/]],
  ['Import', 'Settings', [/^Import workouts/]],
  ['About', 'Settings', [/^About/]],
])('gives every control of %s a role and a name', async (_, tabName, buttonNames) => {
  await renderApp((context) => addFinishedSession(context));
  await pressControl('tab', tabName);
  for (const buttonName of buttonNames) await pressButton(buttonName);

  const controls = findControls().map(describeControl);

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
});

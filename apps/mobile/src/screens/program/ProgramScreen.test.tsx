import { fireEvent, screen } from '@testing-library/react-native';
import { addFinishedSession, buildSets } from '@test/builders';
import {
  addCustomExercise,
  clearDay,
  completePushSession,
  getPushNames,
} from '@test/programBuilders';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  renderApp,
} from '@test/renderApp';
import { addSlot } from '@/application/program/dayOperations';

async function renderProgram(prepareData?) {
  const app = await renderApp(prepareData);
  await pressControl('tab', 'Program');
  return app;
}

async function renderPicker(query, prepareData?) {
  const app = await renderProgram(prepareData);
  await pressButton('Add exercise to Push');
  fillField('Search exercises', query);
  return app;
}

async function renderForm(name) {
  const app = await renderPicker('');
  await pressButton('New exercise');
  fillField('Name', name);
  return app;
}

describe('program', () => {
  it('uses a changed order for the next session after a restart', async () => {
    const { restartApp } = await renderProgram();
    fireEvent(getButton('Reorder Overhead Press'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await restartApp();
    await pressButton(/^Start Push/);

    expect(screen.getAllByText(/^(Bench|Overhead) Press$/)[0]).toHaveTextContent('Overhead Press');
  });

  it('restores a removed exercise with Undo', async () => {
    await renderProgram();
    await pressButton('Alternatives for Bench Press');
    await pressButton('Remove Bench Press from Push');
    expect(screen.getByText('5 exercises · 15 sets')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Bench Press')).toBeOnTheScreen();
  });

  it('swaps once on a double tap of an added alternative', async () => {
    const app = await renderProgram();
    await pressButton('Alternatives for Bench Press');
    await pressButton('Add alternative');
    await pressButton(/^Arnold Press/);

    await pressButton('Swap to Arnold Press');
    // The swap moves this row to the position of the first tap.
    await pressButton('Swap to Machine Chest Press');

    expect(getPushNames(app)[0]).toBe('Arnold Press');
  });

  it('resets the empty day that Home opened, after a confirmation', async () => {
    await renderApp((context) => clearDay(context, 'legs'));
    await pressButton(/^Add exercises to Legs/);

    await pressButton('Reset day to default');
    await pressButton('Reset Legs');

    expect(screen.getByText('Squat')).toBeOnTheScreen();
  });
});

describe('exercise picker', () => {
  it('marks and disables an exercise that is already in the day', async () => {
    await renderPicker('ohp');

    expect(getButton(/^Overhead Press/)).toHaveTextContent(/In Push/);
    expect(getButton(/^Overhead Press/)).toBeDisabled();
  });

  it('filters by equipment', async () => {
    await renderPicker('shrug');

    await pressButton(/^Equipment/);
    await pressControl('radio', 'Dumbbell');

    expect(getButton(/^\w+ Shrug/)).toHaveTextContent(/^Dumbbell Shrug/);
  });

  it('keeps its request when a second picker opens and closes above it', async () => {
    await renderPicker('Bench Press', addFinishedSession);
    await pressButton('See the demo of Bench Press');
    await pressControl('tab', 'History');
    await pressButton(/^Yesterday/);

    await pressButton('Add exercise');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Add to Push' })).toBeOnTheScreen();
  });

  it('creates and selects an exercise that the search did not find', async () => {
    await renderPicker('Sled Push');

    await pressButton('Create “Sled Push”');
    await pressButton('Save');
    await advanceTime(0);

    expect(getButton('Reorder Sled Push')).toBeOnTheScreen();
  });
});

describe('exercise form', () => {
  it('names the exercise that a name duplicates', async () => {
    await renderForm('pullup');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^“Pull-Up” already exists/);
  });

  it.each([
    ['a cancelled picker', { status: 'cancelled' }, 'Take photo'],
    ['a denied permission', { status: 'permissionDenied' }, 'Camera access is off'],
    ['an unreadable photo', new Error('Cannot decode'), 'That photo couldn’t be read'],
  ])('keeps the name after %s', async (_, result, expectedText) => {
    const { services } = await renderForm('Sled Push');
    services.photoPicker.result = result;

    await pressButton('Take photo');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sled Push')).toBeOnTheScreen();
  });

  it('stays open when the photo cannot be written', async () => {
    const { services } = await renderForm('Sled Push');
    services.photoPicker.result = { status: 'picked', base64: 'photo' };
    services.photoStore.writeBase64 = () => Promise.reject(new Error('No space left on device'));
    await pressButton('Choose photo');

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(getButton('Remove photo')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await renderForm('Sled Push');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Sled Push')).toBeOnTheScreen();
  });

  it('deletes an exercise with history after a confirmation that counts its sets', async () => {
    await renderProgram(async (context) => {
      const { id } = await addCustomExercise(context);
      addSlot(context, 'push', id);
      completePushSession(context, id, buildSets(30, [10, 10]));
    });
    await pressButton(/^Landmine Press/);
    await pressButton('Edit exercise');
    await pressButton('Delete exercise');
    expect(screen.getByText(/The 2 sets you logged stay in your history/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(screen.getByText('6 exercises · 18 sets')).toBeOnTheScreen();
  });
});

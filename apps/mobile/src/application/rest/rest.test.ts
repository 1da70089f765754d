import { getActiveExercise, getSlot, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { moveClock } from '@test/testTime';
import { calculateRemainingSec, getRestTimer } from '@/domain/restTimer';
import { discardSession, finishSession, startSession } from '../session/sessionLifecycle';
import { unlogSetEntry } from '../session/setOperations';
import { adjustRest, changeRestMode, skipRest } from './restOperations';
import { watchRestDeadline } from './watchRestDeadline';

async function startRest() {
  const context = await createTestContext();
  const onRestEnd = jest.fn();
  watchRestDeadline(context, onRestEnd);
  startSession(context, 'push');
  logNextSet(context);
  return { context, onRestEnd };
}

function getRemainingSec({ store }) {
  const timer = getRestTimer(store.getState().activeSession);
  return timer && calculateRemainingSec(timer.endsAtMs, new Date());
}

it('extends the rest by 15 s', async () => {
  const { context } = await startRest();

  adjustRest(context, 15);

  expect(getRemainingSec(context)).toBe(105);
});

it('re-times the rest from its start when the mode changes', async () => {
  const { context } = await startRest();
  moveClock(30);

  changeRestMode(context, 'power');

  expect(getRemainingSec(context)).toBe(150);
});

it('saves a changed mode on the slot', async () => {
  const { context } = await startRest();

  changeRestMode(context, 'power');

  expect(getSlot(context).restMode).toBe('power');
});

it('reports the deadline once', async () => {
  const { context, onRestEnd } = await startRest();
  adjustRest(context, 15);

  jest.advanceTimersByTime(104_999);
  expect(onRestEnd).not.toHaveBeenCalled();
  jest.advanceTimersByTime(600_000);
  expect(onRestEnd).toHaveBeenCalledTimes(1);
});

it('does not report a deadline that passed in the background', async () => {
  const { context, onRestEnd } = await startRest();
  context.services.appLifecycle.setIsInForeground(false);
  moveClock(120);

  context.services.appLifecycle.setIsInForeground(true);
  jest.advanceTimersByTime(600_000);

  expect(onRestEnd).not.toHaveBeenCalled();
});

it.each([
  ['Skip', skipRest],
  ['Finish', (context) => finishSession(context, 'now')],
  ['Discard', discardSession],
  [
    'unlogging its set',
    (context) => unlogSetEntry(context, getActiveExercise(context).workingSets[0]),
  ],
  ['re-timing into the past', (context) => adjustRest(context, -90)],
])('ends the rest silently on %s', async (_, endRest) => {
  const { context, onRestEnd } = await startRest();

  endRest(context);
  jest.advanceTimersByTime(600_000);

  expect(getRemainingSec(context)).toBeNull();
  expect(onRestEnd).not.toHaveBeenCalled();
});

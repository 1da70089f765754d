import fc from 'fast-check';
import type { TestContext } from '../createTestContext';
import { indexArbitrary, selectItem } from './arbitraries';
import type { Command, CommandContext } from './Command';
import { createModel } from './model';

type Commands = Record<string, Command>;

/** One call of a command. It is plain data, so that a counterexample can be read and replayed. */
type Step = { commandName: string; input: unknown; targetIndex: number; delayMs: number };

/** Generates a step of one of `commands`, after which up to `maxDelayMs` elapse. */
export function createStepArbitrary(commands: Commands, maxDelayMs = 20_000): fc.Arbitrary<Step> {
  return fc.oneof(
    ...Object.entries(commands).map(([commandName, { frequency, input }]) => ({
      weight: frequency ?? 1,
      arbitrary: fc.record(
        {
          commandName: fc.constant(commandName),
          input: input ?? fc.constant(undefined),
          targetIndex: indexArbitrary,
          delayMs: fc.integer({ min: 1, max: maxDelayMs }),
        },
        { noNullPrototype: true },
      ),
    })),
  );
}

/** Binds the command of `step` to its target. Returns undefined when no screen offers it. */
export function bindStep(context: CommandContext, commands: Commands, step: Step) {
  const { commandName, input, targetIndex } = step;
  const { listTargets, run, updateModel } = commands[commandName];
  const target = listTargets ? selectItem(listTargets(context, input), targetIndex) : null;
  if (target === undefined) return undefined;
  return {
    run: async () => run(context, { target, input }),
    updateModel: (result) => updateModel?.(context, { target, input, result }),
  };
}

/** Runs `steps`, and calls `onStep` after each one that was not skipped. */
export async function runSteps(
  testContext: TestContext,
  commands: Commands,
  steps: Step[],
  onStep?: () => void,
) {
  const context = { ...testContext, model: createModel() };
  for (const step of steps) {
    const command = bindStep(context, commands, step);
    if (!command) continue;
    command.updateModel(await command.run());
    await jest.advanceTimersByTimeAsync(step.delayMs);
    onStep?.();
  }
  return context.model;
}

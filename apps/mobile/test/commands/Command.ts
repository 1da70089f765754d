import type fc from 'fast-check';
import type { TestContext } from '../createTestContext';
import type { Model } from './model';

export type CommandContext = TestContext & { model: Model };

/** One operation, called as a screen calls it. */
export type Command<Target = unknown, Input = unknown, Result = unknown> = {
  /** The relative probability of the command in a sequence. Defaults to 1. */
  frequency?: number;
  /** The values that the user enters. */
  input?: fc.Arbitrary<Input>;
  /** Returns what the screens offer the operation for. Without a target, the step is skipped. */
  listTargets?: (context: CommandContext, input: Input) => Target[];
  run: (context: CommandContext, args: { target: Target; input: Input }) => Result;
  /** Records the expected effect. It is called only after `run` has succeeded. */
  updateModel?: (
    context: CommandContext,
    args: { target: Target; input: Input; result: Awaited<Result> },
  ) => void;
};

import { createSeatWithBackrest } from '../../equipment/benches';
import { createBeams, createFloorRail } from '../../equipment/frames';
import { createWeightStack } from '../../equipment/machines';
import type { Shape } from '../../geometry/Shape';
import { createFrame, replaceX, type Point } from '../../math';
import { SEATED, SEATED_INCLINE } from './positions';

type SeatedMachineOptions = {
  /** The left end of the crossbar that carries the levers. The stack has the same height. */
  mount: Point;
  stackZ: number;
  /** The height by which the selected plates are raised. */
  lift: number;
};

/** Creates the seat of `SEATED`, a weight stack behind it and a crossbar on the stack's frame. */
export function createSeatedMachine({ mount, stackZ, lift }: SeatedMachineOptions): Shape[] {
  const [halfWidth, height] = mount;
  return [
    ...createSeatWithBackrest(SEATED.pelvis, SEATED_INCLINE),
    ...createFloorRail(stackZ, 6),
    ...createWeightStack(createFrame([0, 0, stackZ]), height, lift),
    ...createBeams([[0, height, stackZ], replaceX(mount, 0)]),
    ...createBeams([replaceX(mount, -halfWidth), mount]),
  ];
}

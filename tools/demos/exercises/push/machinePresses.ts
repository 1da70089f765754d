import type { DemosBySlug } from '../../Demo';
import { createTubes } from '../../equipment/frames';
import { createHandle, createLever, getHandlePoint } from '../../equipment/machines';
import type { Side } from '../../figure/skeleton';
import { mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { getDirection, lerp, movePoint, replaceX, type Point } from '../../math';
import { SEATED } from './positions';
import { createSeatedMachine } from './seatedMachine';

/** The centres of the arcs of the left grip. */
const CHEST_PRESS_PIVOT: Point = [32, 166, 26];
const SHOULDER_PRESS_PIVOT: Point = [36, 128, -58];
const LEVER_X = 47;

/** Creates a seat, a weight stack and two levers that turn about the x axis through `pivot`. */
function createPressMachine(left: Side, pivot: Point, lift: number): Shape[] {
  const grip = getHandlePoint(left);
  const hub = replaceX(pivot, LEVER_X);
  return [
    ...createSeatedMachine({ mount: hub, stackZ: -64, lift }),
    ...mirrorShapes([
      ...createLever(hub, grip),
      ...createTubes([grip, replaceX(grip, LEVER_X)]),
      createHandle(left),
    ]),
  ];
}

export const MACHINE_PRESS_DEMOS: DemosBySlug = {
  'machine-chest-press': {
    view: { azimuth: 33, elevation: 18 },
    stillPhase: 0.1,
    getPose: (phase) => ({
      ...SEATED,
      shoulderOffset: [0, 0, -1],
      grip: movePoint(CHEST_PRESS_PIVOT, getDirection(lerp(-10, 22, phase)), 75),
      elbowPole: [0.9, -0.7, -0.6],
    }),
    createEquipment: ({ skeleton, phase }) =>
      createPressMachine(skeleton.left, CHEST_PRESS_PIVOT, 36 * phase),
  },
  'machine-shoulder-press': {
    view: { azimuth: 30, elevation: 10 },
    stillPhase: 0.55,
    getPose: (phase) => ({
      ...SEATED,
      grip: movePoint(SHOULDER_PRESS_PIVOT, getDirection(lerp(77, 122.5, phase)), 68),
      elbowPole: [0.7, -1, 0.5],
    }),
    createEquipment: ({ skeleton, phase }) =>
      createPressMachine(skeleton.left, SHOULDER_PRESS_PIVOT, 40 * phase),
  },
};

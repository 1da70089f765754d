import { STANDING } from '../figure/posing';
import { solveSkeleton } from '../figure/skeleton';
import { createFrame, toVector } from '../math';
import { createRope, createSingleHandle, createStraightBar } from './cableAttachments';
import { createDumbbell, createHeldDumbbells } from './freeWeights';
import { getHandlePoint } from './machines';
import { createDipBars, createSmithMachine } from './stations';

const PULLEY = [0, 180, 90];
const POSE = { ...STANDING, grip: [24, 112, 33], elbowPole: [0, -1, -1] };
const SKELETON = solveSkeleton(POSE);

it.each([
  ['dumbbells', createHeldDumbbells(SKELETON.sides)],
  ['a Smith machine', createSmithMachine(POSE.grip)],
  ['dip bars', createDipBars(POSE.grip)],
  ['a straight bar', createStraightBar(POSE.grip).shapes],
  ['a rope', createRope(SKELETON, PULLEY, 'thumb').shapes],
  ['single handles', SKELETON.sides.flatMap((side) => createSingleHandle(side, PULLEY).shapes)],
])('both fists enclose %s', (_name, shapes) => {
  const distances = SKELETON.sides.map((side) =>
    Math.min(...shapes.map((shape) => shape.getDistance(toVector(getHandlePoint(side))))),
  );

  expect(Math.max(...distances)).toBeLessThan(0);
});

it('a dumbbell lies along the x axis of its frame', () => {
  const [handle] = createDumbbell(createFrame([0, 50, 0], 0, 90));

  expect(handle.getDistance(toVector([0, 50, 12]))).toBeLessThan(0);
});

import { GRIP_CENTER } from '../figure/dimensions';
import type { FootPose } from '../figure/Pose';
import type { Side } from '../figure/skeleton';
import {
  createBox,
  createCapsule,
  createCylinder,
  mirrorShapes,
  transformShapes,
} from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { PAINT, RUBBER, STEEL } from '../materials';
import {
  addPoints,
  createFrame,
  offsetFrame,
  replaceX,
  transformPoint,
  type Matrix4,
  type Point,
} from '../math';
import { BASE_HEIGHT, createAxle, createBeams, createTubes } from './frames';

const PLATE_COUNT = 11;
const RESTING_PLATE_COUNT = 5;

export const createCable = (start: Point, end: Point) => createCapsule(start, end, 0.5, PAINT);

/** Creates a 40 cm wide weight stack on the floor at `frame`, with its top plates up by `lift`. */
export function createWeightStack(frame: Matrix4, height: number, lift: number): Shape[] {
  const bottomCorner: Point = [20, BASE_HEIGHT, 0];
  const topCorner: Point = [20, height, 0];
  const plates = Array.from({ length: PLATE_COUNT }, (_, index) => {
    const y = 8 + index * 4 + (index < RESTING_PLATE_COUNT ? 0 : lift + 2);
    return createBox(createFrame([0, y, 0]), [13.5, 1.85, 6], RUBBER);
  });
  return transformShapes(frame, [
    ...createBeams([
      bottomCorner,
      topCorner,
      replaceX(topCorner, -20),
      replaceX(bottomCorner, -20),
      bottomCorner,
    ]),
    ...mirrorShapes([createCylinder(replaceX(bottomCorner, 8), replaceX(topCorner, 8), 1, STEEL)]),
    ...plates,
    createCable([0, 50 + lift, 0], [0, height, 0]),
  ]);
}

/** Creates a hub at `pivot` and an arm, in the plane of the hub, to the y and z of `end`. */
export function createLever(pivot: Point, end: Point): Shape[] {
  const [x] = pivot;
  return [
    createAxle(pivot, [x - 3.5, x + 3.5], 4.5, RUBBER, { bevel: 0.8 }),
    ...createBeams([pivot, replaceX(end, x)], 1.8),
  ];
}

/** Returns the point on the axis of the handle in a fist, at `offset` towards the thumb. */
export function getHandlePoint({ hand }: Side, offset = 0): Point {
  return transformPoint(hand, addPoints(GRIP_CENTER, [0, 0, offset]));
}

/** Creates a rubber handle in the fist of `side`, from offset -7 to 7. */
export function createHandle(side: Side): Shape {
  return createCapsule(getHandlePoint(side, -7), getHandlePoint(side, 7), 1.6, RUBBER);
}

/** Creates a handle in each fist, joined at its little-finger end to `mount` by a tube. */
export function createFixedHandles(sides: Side[], mount: Point): Shape[] {
  return sides.flatMap((side) => {
    const end = getHandlePoint(side, -8);
    return [createHandle(side), ...createTubes([end, replaceX(mount, end[0]), mount], 1.3)];
  });
}

/** Returns the centre, at x = 0, of a 2.4 cm thick plate under the soles. Its normal is +y. */
export function getFootplateFrame({ ankle, footPitch }: FootPose): Matrix4 {
  return offsetFrame(createFrame(replaceX(ankle, 0), footPitch), [0, -10.2, 6]);
}

import { createBox, createCylinder, mirrorShapes } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { RUBBER, STEEL } from '../materials';
import { addPoints, createFrame, replaceX, type Point } from '../math';
import { BASE_HEIGHT, createAxle, createBeams, createTubes } from './frames';
import { createBarbell } from './freeWeights';

/** Creates a post up to `top` on a foot that is parallel to the z axis. */
function createUpright(top: Point): Shape[] {
  const bottom: Point = [top[0], BASE_HEIGHT, top[2]];
  return [
    ...createBeams([bottom, top]),
    ...createBeams([addPoints(bottom, [0, 0, -30]), addPoints(bottom, [0, 0, 30])]),
  ];
}

/** Creates a fixed bar between two uprights at the y and z of `grip`. */
export function createPullUpBar(grip: Point): Shape[] {
  const [, y, z] = grip;
  return [createAxle(grip, [-62, 62], 1.55, STEEL), ...mirrorShapes(createUpright([62, y + 3, z]))];
}

/** Creates parallel bars through `grip` and its reflection, on uprights in front of them. */
export function createDipBars(grip: Point): Shape[] {
  const front = addPoints(grip, [0, 0, 34]);
  return mirrorShapes([
    ...createTubes([addPoints(grip, [0, 0, -20]), front], 1.8),
    ...createUpright(front),
  ]);
}

/** Creates a barbell on vertical rails. The z of `barCenter` must not change between phases. */
export function createSmithMachine(barCenter: Point, height = 200): Shape[] {
  const [, y, z] = barCenter;
  const railTop: Point = [56, height, z];
  const postTop: Point = [56, height, z - 12];
  return [
    ...createBarbell(barCenter, 18),
    ...createBeams([postTop, replaceX(postTop, -56)]),
    ...mirrorShapes([
      ...createUpright(postTop),
      ...createBeams([postTop, railTop]),
      createCylinder([56, BASE_HEIGHT, z], railTop, 1.4, STEEL),
      createCylinder([56, y - 7, z], [56, y + 7, z], 3, RUBBER),
    ]),
  ];
}

/** Creates a box or step that stands on the floor. */
export function createPlyoBox([x, height, z]: Point, halfWidth: number, halfLength: number): Shape {
  return createBox(
    createFrame([x, height / 2, z]),
    [halfWidth, height / 2, halfLength],
    RUBBER,
    1.2,
  );
}

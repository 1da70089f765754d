import {
  connectPoints,
  createBox,
  createCapsule,
  createCylinder,
  getSegment,
  mirrorShapes,
} from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { PAINT, RUBBER, STEEL, type Material } from '../materials';
import { createFrame, replaceX, type Point } from '../math';

/** The height of the axis of a beam that lies on the floor. */
export const BASE_HEIGHT = 3;

/** Creates square tubing through `points`. */
export function createBeams(points: Point[], halfWidth = 2.6): Shape[] {
  return connectPoints(points, (start, end) => {
    const { frame, halfLength } = getSegment(start, end);
    return createBox(frame, [halfWidth, halfLength + halfWidth * 0.9, halfWidth], PAINT);
  });
}

/** Creates round tubing through `points`. */
export function createTubes(points: Point[], radius = 1.4, material = STEEL): Shape[] {
  return connectPoints(points, (start, end) => createCapsule(start, end, radius, material));
}

/** Creates a cylinder parallel to the x axis at the y and z of `center`. */
export function createAxle(
  center: Point,
  [startX, endX]: [number, number],
  radius: number,
  material: Material,
  options?: { bevel?: number; recess?: number },
): Shape {
  return createCylinder(
    replaceX(center, startX),
    replaceX(center, endX),
    radius,
    material,
    options,
  );
}

/** Creates a crossbar with rubber feet on the floor at `z`. */
export function createBase(z: number, halfWidth = 20): Shape[] {
  const end: Point = [halfWidth, BASE_HEIGHT, z];
  return [
    ...createBeams([replaceX(end, -halfWidth), end]),
    ...mirrorShapes([
      createBox(createFrame(replaceX(end, halfWidth + 1)), [2.6, BASE_HEIGHT, 3.1], RUBBER),
    ]),
  ];
}

/** Creates a central post on a base, up to the y and z of `top`. */
export function createPost([, y, z]: Point, baseHalfWidth?: number): Shape[] {
  const bottom: Point = [0, BASE_HEIGHT, z];
  return [...createBase(z, baseHalfWidth), ...createBeams([bottom, [0, y - 2.5, z]])];
}

/** Creates a beam on the floor from `startZ` to `endZ`. */
export function createFloorRail(startZ: number, endZ: number, x = 0): Shape[] {
  return createBeams([startZ, endZ].map((z) => [x, BASE_HEIGHT, z]));
}

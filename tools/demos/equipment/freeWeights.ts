import { GRIP_CENTER } from '../figure/dimensions';
import type { Side } from '../figure/skeleton';
import { mirrorShapes, transformShapes } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { RUBBER, STEEL } from '../materials';
import { offsetFrame, ORIGIN, type Matrix4, type Point } from '../math';
import { createAxle } from './frames';

/** Creates a sleeve with a plate and a collar, extending along +x from `start`. */
export function createLoadedSleeve(start: Point, plateRadius = 20): Shape[] {
  const [x] = start;
  return [
    createAxle(start, [x, x + 3], 3.8, STEEL),
    createAxle(start, [x, x + 22], 2.5, STEEL),
    createAxle(start, [x + 3, x + 9], plateRadius, RUBBER, { bevel: 1.1, recess: 1 }),
    createAxle(start, [x + 9, x + 12], 4.2, STEEL),
  ];
}

/** Creates a barbell parallel to the x axis at the y and z of `center`. */
export function createBarbell(center: Point, plateRadius?: number): Shape[] {
  const [, y, z] = center;
  return [
    createAxle(center, [-64, 64], 1.45, STEEL),
    ...mirrorShapes(createLoadedSleeve([62, y, z], plateRadius)),
  ];
}

/** Creates a dumbbell along the x axis of `frame`. Its heads span 7 to 14 cm from the origin. */
export function createDumbbell(frame: Matrix4, radius = 6.5): Shape[] {
  return transformShapes(frame, [
    createAxle(ORIGIN, [-14.3, 14.3], 1.6, STEEL),
    ...mirrorShapes([
      createAxle(ORIGIN, [7, 11], radius, RUBBER, { bevel: 0.9 }),
      createAxle(ORIGIN, [11, 13.8], radius * 0.85, RUBBER, { bevel: 0.9 }),
    ]),
  ]);
}

/** Creates a dumbbell in the fist of each of `sides`. */
export function createHeldDumbbells(sides: Side[], radius?: number): Shape[] {
  return sides.flatMap(({ hand }) => createDumbbell(offsetFrame(hand, GRIP_CENTER, 0, 90), radius));
}

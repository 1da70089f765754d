import { createBox, mirrorShapes } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { STEEL, UPHOLSTERY } from '../materials';
import { offsetFrame, type Matrix4, type Point } from '../math';
import { createAxle } from './frames';

export const PAD_THICKNESS = 6.4;

/** Creates a pad whose top face is centred on the origin of `frame`. Its length is along z. */
export function createPad(frame: Matrix4, halfWidth: number, halfLength: number): Shape {
  const center = offsetFrame(frame, [0, -PAD_THICKNESS / 2, 0]);
  return createBox(center, [halfWidth, PAD_THICKNESS / 2, halfLength], UPHOLSTERY, 2.2);
}

/** Creates two foam rollers of radius 5.2 on an axle at the y and z of `center`. */
export function createRollers(center: Point): Shape[] {
  return [
    createAxle(center, [-23, 23], 1.5, STEEL),
    ...mirrorShapes([createAxle(center, [2.5, 21], 5.2, UPHOLSTERY, { bevel: 2 })]),
  ];
}

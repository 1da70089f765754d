// Shapes in hand coordinates: the origin is the wrist, +y is proximal, +z radial and -x palmar.
import { connectPoints, createBox, createCapsule, createEllipsoid } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { SKIN } from '../materials';
import { createFrame, type Point } from '../math';

const PHALANX_TAPER = 0.9;
const FINGERS = [
  { z: -3.05, length: 6.4 },
  { z: -1.05, length: 8.2 },
  { z: 1.05, length: 8.8 },
  { z: 3.05, length: 8 },
];

function createDigit(radius: number, ...joints: Point[]): Shape[] {
  return connectPoints(joints, (start, end, index) => {
    const startRadius = radius * PHALANX_TAPER ** index;
    const phalanx = createCapsule(start, end, startRadius, SKIN, startRadius * PHALANX_TAPER);
    return phalanx.copyWith({ blendRadius: index === 0 ? 0.6 : 0.2 });
  });
}

const PALM = [
  createBox(createFrame([0.3, -4.8, 0]), [1.6, 4.4, 3.9], SKIN, 1.55).copyWith({
    blendRadius: 1.4,
  }),
  createEllipsoid(createFrame([-0.7, -3.4, 1.5]), [1.7, 2.9, 2.5], SKIN).copyWith({
    blendRadius: 0.8,
  }),
];

export const FIST = [
  ...PALM,
  ...FINGERS.flatMap(({ z }) =>
    createDigit(1.25, [0.7, -8.7, z], [-2.4, -10.6, z], [-4.6, -8.5, z], [-4, -6.2, z]),
  ),
  ...createDigit(1.4, [-0.8, -2.8, 2.6], [-3.2, -4.8, 4.3], [-5.4, -7.2, 3.4]),
];

export const OPEN_HAND = [
  ...PALM,
  ...FINGERS.flatMap(({ z, length }) =>
    createDigit(
      1.15,
      [0.3, -8.7, z],
      [0, -8.7 - length / 2, z * 1.2],
      [-1, -8.7 - length, z * 1.35],
    ),
  ),
  ...createDigit(1.4, [-0.5, -2.8, 2.6], [-0.6, -5.6, 5.8], [-0.9, -8.6, 7.4]),
];

import type { Material } from '../materials';
import {
  lerpPoints,
  measureDistance,
  MIRROR_X,
  orientFrame,
  subtractPoints,
  toVector,
  type Matrix4,
  type Point,
} from '../math';
import { Shape } from './Shape';
import { Capsule, Cylinder, Ellipsoid, RoundedBox } from './solids';

/** Returns a frame midway between `start` and `end` whose y axis points to `end`. */
export function getSegment(start: Point, end: Point, zHint?: Point) {
  return {
    frame: orientFrame(lerpPoints(start, end, 0.5), subtractPoints(end, start), zHint),
    halfLength: measureDistance(start, end) / 2,
  };
}

export function createEllipsoid(frame: Matrix4, radii: Point, material: Material): Shape {
  return new Shape(new Ellipsoid(toVector(radii)), frame, material);
}

export function createBox(frame: Matrix4, halfSize: Point, material: Material, bevel = 0.8): Shape {
  return new Shape(new RoundedBox(toVector(halfSize), bevel), frame, material);
}

export function createCapsule(
  start: Point,
  end: Point,
  radius: number,
  material: Material,
  endRadius = radius,
): Shape {
  const { frame, halfLength } = getSegment(start, end);
  return new Shape(new Capsule(halfLength, radius, endRadius), frame, material);
}

/** `recess` is the depth of an annular groove in both faces, as on a weight plate. */
export function createCylinder(
  start: Point,
  end: Point,
  radius: number,
  material: Material,
  { bevel = 0.4, recess = 0 } = {},
): Shape {
  const { frame, halfLength } = getSegment(start, end);
  return new Shape(new Cylinder(halfLength, radius, bevel, recess), frame, material);
}

/** Calls `createSegment` for each pair of consecutive `points`. */
export function connectPoints(
  points: Point[],
  createSegment: (start: Point, end: Point, index: number) => Shape,
): Shape[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end ? [createSegment(start, end, index)] : [];
  });
}

/** Returns copies of `shapes`, interpreting their coordinates as those of `frame`. */
export function transformShapes(frame: Matrix4, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => shape.copyToFrame(frame));
}

/** Returns `shapes` and their reflections in the plane x = 0. */
export function mirrorShapes(shapes: Shape[]): Shape[] {
  return [...shapes, ...transformShapes(MIRROR_X, shapes)];
}

import type { Skeleton } from '../figure/skeleton';
import {
  lerp,
  lerpPoints,
  measureDistance,
  toVector,
  type Matrix4,
  type Point,
  type Vector3,
} from '../math';

type CollisionSphere = { partName: string; center: Vector3; radius: number };
type Sphere = [center: Point, radius: number];

/** Returns overlapping spheres from `start` to `end`, which are in the coordinates of `frame`. */
function createChain(
  partName: string,
  frame: Matrix4,
  [start, startRadius]: Sphere,
  [end, endRadius]: Sphere,
): CollisionSphere[] {
  const stepCount = Math.ceil(measureDistance(start, end) / Math.min(startRadius, endRadius));
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    partName,
    center: toVector(lerpPoints(start, end, index / stepCount)).applyMatrix4(frame),
    radius: lerp(startRadius, endRadius, index / stepCount),
  }));
}

/** Approximates the figure from inside. Hands are omitted, since they enclose their handles. */
export function getCollisionSpheres({ head, neck, sides }: Skeleton): CollisionSphere[] {
  return [
    ...createChain('head', head, [[0, 75, 1], 8], [[0, 67, 5], 5.5]),
    ...createChain('neck', neck, [[0, 56, -2], 5.5], [[0, 64, -0.5], 5.2]),
    ...sides.flatMap((side) => [
      ...createChain('pelvis', side.pelvis, [[5, 0, -1], 9.5], [[4, 17, 0.5], 8.8]),
      ...createChain('chest', side.chest, [[5, 30, 0.5], 10], [[6, 42, 0.3], 11.3]),
      ...createChain('upper arm', side.upperArm, [[0, -2, 0], 6], [[0, -30, 0], 3.8]),
      ...createChain('forearm', side.forearm, [[0, -5, 0], 4.4], [[0, -24, 0], 2.4]),
      ...createChain('thigh', side.thigh, [[0, -12, 0], 8.6], [[0, -43, 0], 5.2]),
      ...createChain('shin', side.shin, [[0, -12, -1], 5.5], [[0, -38, 0], 3]),
      ...createChain('foot', side.foot, [[0, -5, -2], 4], [[0, -6, 8], 3]),
      ...createChain('toe', side.toes, [[0, 14, -1], 2.6], [[0, 17, -0.9], 2.5]),
    ]),
  ];
}

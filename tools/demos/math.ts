// Units are centimetres and degrees. Axes: +x is the figure's left, +y is up, +z is forward.
import { degToRad, lerp } from 'three/src/math/MathUtils.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Vector3 } from 'three/src/math/Vector3.js';

// The package root is deprecated in CommonJS and loads the whole WebGL renderer.
export { Box2 } from 'three/src/math/Box2.js';
export { Box3 } from 'three/src/math/Box3.js';
export { Color } from 'three/src/math/Color.js';
export { degToRad, lerp, MathUtils, smoothstep } from 'three/src/math/MathUtils.js';
export { Quaternion } from 'three/src/math/Quaternion.js';
export { Vector2 } from 'three/src/math/Vector2.js';
export { Matrix4, Vector3 };

export type Point = [x: number, y: number, z: number];

export const ORIGIN: Point = [0, 0, 0];
export const MIRROR_X = new Matrix4().makeScale(-1, 1, 1);

export const toVector = (point: Point) => new Vector3(...point);
export const replaceX = ([, y, z]: Point, x: number): Point => [x, y, z];
export const addPoints = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtractPoints = (a: Point, b: Point): Point => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2],
];
export const measureDistance = (a: Point, b: Point) => toVector(a).distanceTo(toVector(b));

export function lerpPoints(a: Point, b: Point, weight: number): Point {
  return [lerp(a[0], b[0], weight), lerp(a[1], b[1], weight), lerp(a[2], b[2], weight)];
}

/** Returns the point at `distance` from `origin` along `direction`, which may have any length. */
export function movePoint(origin: Point, direction: Point, distance: number): Point {
  return addPoints(origin, toVector(direction).setLength(distance).toArray());
}

/**
 * Returns a unit vector. `flexion` is its angle in the sagittal plane: 0 is down, 90 forward,
 * 180 up and -90 backward. `abduction` tilts it out of that plane: 90 is the figure's left.
 */
export function getDirection(flexion: number, abduction = 0): Point {
  const sagittalLength = Math.cos(degToRad(abduction));
  return [
    Math.sin(degToRad(abduction)),
    -Math.cos(degToRad(flexion)) * sagittalLength,
    Math.sin(degToRad(flexion)) * sagittalLength,
  ];
}

export function transformPoint(frame: Matrix4, point: Point): Point {
  return toVector(point).applyMatrix4(frame).toArray();
}

export const getOrigin = (frame: Matrix4) => transformPoint(frame, ORIGIN);

/** A positive `pitch` tilts +y towards +z; a positive `yaw` then turns +z towards +x. */
export function createFrame(origin: Point, pitch = 0, yaw = 0): Matrix4 {
  return new Matrix4()
    .makeRotationY(degToRad(yaw))
    .multiply(new Matrix4().makeRotationX(degToRad(pitch)))
    .setPosition(...origin);
}

/** Returns a child of `frame`; `origin`, `pitch` and `yaw` are in the coordinates of `frame`. */
export function offsetFrame(frame: Matrix4, origin: Point, pitch = 0, yaw = 0): Matrix4 {
  return frame.clone().multiply(createFrame(origin, pitch, yaw));
}

/** Returns an orthonormal frame whose y axis is `yAxis` and whose z axis is closest to `zHint`. */
export function orientFrame(origin: Point, yAxis: Point, zHint: Point = [1, 0, 0]): Matrix4 {
  const y = toVector(yAxis).normalize();
  const z = toVector(zHint).projectOnPlane(y);
  if (z.lengthSq() < 1e-9) z.set(y.y, y.z, -y.x).projectOnPlane(y);
  z.normalize();
  return new Matrix4().makeBasis(y.clone().cross(z), y, z).setPosition(...origin);
}

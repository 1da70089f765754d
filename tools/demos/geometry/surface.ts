// Point samples of surfaces. They drive shadow maps, ray intervals and camera framing.
import { Vector3 } from '../math';
import type { Shape } from './Shape';
import type { Solid } from './solids';

/** Packed x, y and z coordinates. */
export type PointCloud = Float32Array;

const POINT_SPACING = 0.8;
const GRADIENT_STEP = 0.12;
const TETRAHEDRON = [
  new Vector3(1, -1, -1),
  new Vector3(-1, -1, 1),
  new Vector3(-1, 1, -1),
  new Vector3(1, 1, 1),
];

const pointCloudsByCacheKey = new Map<string, PointCloud>();
const samplePoint = new Vector3();

/** Writes the unit gradient of `field` at `point` to `normal`. */
export function computeNormal(
  field: Pick<Solid, 'getDistance'>,
  point: Vector3,
  normal: Vector3,
): Vector3 {
  normal.set(0, 0, 0);
  for (const offset of TETRAHEDRON) {
    samplePoint.copy(point).addScaledVector(offset, GRADIENT_STEP);
    normal.addScaledVector(offset, field.getDistance(samplePoint));
  }
  return normal.normalize();
}

/** Calls `visit` for each point of `cloud`, reusing one vector. */
export function visitPoints(cloud: PointCloud, visit: (point: Vector3) => void): void {
  const point = new Vector3();
  for (let index = 0; index < cloud.length; index += 3) visit(point.fromArray(cloud, index));
}

function sampleSolid(solid: Solid): PointCloud {
  const { min, max } = solid.bounds.clone().expandByScalar(POINT_SPACING / 2);
  min.divideScalar(POINT_SPACING).floor().multiplyScalar(POINT_SPACING);
  const coordinates: number[] = [];
  const point = new Vector3();
  const normal = new Vector3();
  for (let x = min.x; x <= max.x; x += POINT_SPACING)
    for (let y = min.y; y <= max.y; y += POINT_SPACING)
      for (let z = min.z; z <= max.z; z += POINT_SPACING) {
        const distance = solid.getDistance(point.set(x, y, z));
        if (Math.abs(distance) > POINT_SPACING * 0.52) continue;
        point.addScaledVector(computeNormal(solid, point, normal), -distance);
        coordinates.push(point.x, point.y, point.z);
      }
  return Float32Array.from(coordinates);
}

function getLocalPoints(solid: Solid): PointCloud {
  const cloud = pointCloudsByCacheKey.get(solid.cacheKey) ?? sampleSolid(solid);
  pointCloudsByCacheKey.set(solid.cacheKey, cloud);
  return cloud;
}

/** Returns points on each of `shapes`. The fillets of smooth unions are not sampled. */
export function sampleSurface(shapes: Shape[]): PointCloud {
  const length = shapes.reduce((sum, { solid }) => sum + getLocalPoints(solid).length, 0);
  const cloud = new Float32Array(length);
  let offset = 0;
  for (const { solid, bend, frame } of shapes)
    visitPoints(getLocalPoints(solid), (point) => {
      bend?.deformPoint(point);
      point.applyMatrix4(frame);
      cloud[offset++] = point.x;
      cloud[offset++] = point.y;
      cloud[offset++] = point.z;
    });
  return cloud;
}

// Signed distance functions in local coordinates, centred on the origin.
import { Box3, MathUtils, Vector3 } from '../math';

const { abs, max, min, sqrt } = Math;
const { smoothstep } = MathUtils;

export type Solid = {
  /** Equal for solids of equal geometry. */
  readonly cacheKey: string;
  readonly bounds: Box3;
  /** Returns the signed distance from `point` to the surface, negative inside. */
  getDistance(point: Vector3): number;
};

const getLength = (x: number, y: number, z: number) => sqrt(x * x + y * y + z * z);
const createBounds = (halfSize: Vector3) => new Box3(halfSize.clone().negate(), halfSize);

/** Returns the signed distance to the intersection of three perpendicular half-spaces. */
function getCornerDistance(x: number, y: number, z: number): number {
  return getLength(max(x, 0), max(y, 0), max(z, 0)) + min(max(x, y, z), 0);
}

export class Ellipsoid implements Solid {
  readonly cacheKey: string;
  readonly bounds: Box3;

  constructor(private readonly radii: Vector3) {
    this.cacheKey = ['ellipsoid', ...radii].join();
    this.bounds = createBounds(radii);
  }

  getDistance(point: Vector3): number {
    const { radii } = this;
    const x = point.x / radii.x;
    const y = point.y / radii.y;
    const z = point.z / radii.z;
    const scale = getLength(x, y, z);
    if (scale === 0) return -min(radii.x, radii.y, radii.z);
    return (scale * (scale - 1)) / getLength(x / radii.x, y / radii.y, z / radii.z);
  }
}

/** A capsule along the y axis, whose radius changes linearly. */
export class Capsule implements Solid {
  readonly cacheKey: string;
  readonly bounds: Box3;

  constructor(
    private readonly halfLength: number,
    private readonly startRadius: number,
    private readonly endRadius: number,
  ) {
    const radius = max(startRadius, endRadius);
    this.cacheKey = ['capsule', halfLength.toFixed(2), startRadius, endRadius].join();
    this.bounds = createBounds(new Vector3(radius, halfLength + radius, radius));
  }

  getDistance({ x, y, z }: Vector3): number {
    const { halfLength, startRadius, endRadius } = this;
    const axial = max(-halfLength, min(halfLength, y));
    const radius = startRadius + ((endRadius - startRadius) * (axial / halfLength + 1)) / 2;
    return getLength(x, y - axial, z) - radius;
  }
}

export class RoundedBox implements Solid {
  readonly cacheKey: string;
  readonly bounds: Box3;

  constructor(
    private readonly halfSize: Vector3,
    private readonly bevel: number,
  ) {
    this.cacheKey = ['box', halfSize.x, halfSize.y.toFixed(2), halfSize.z, bevel].join();
    this.bounds = createBounds(halfSize);
  }

  getDistance({ x, y, z }: Vector3): number {
    const { halfSize, bevel } = this;
    return (
      getCornerDistance(
        abs(x) - halfSize.x + bevel,
        abs(y) - halfSize.y + bevel,
        abs(z) - halfSize.z + bevel,
      ) - bevel
    );
  }
}

/** A cylinder along the y axis. `recess` is the depth of an annular groove in both faces. */
export class Cylinder implements Solid {
  readonly cacheKey: string;
  readonly bounds: Box3;

  constructor(
    private readonly halfLength: number,
    private readonly radius: number,
    private readonly bevel: number,
    private readonly recess: number,
  ) {
    this.cacheKey = ['cylinder', halfLength.toFixed(2), radius, bevel, recess].join();
    this.bounds = createBounds(new Vector3(radius, halfLength, radius));
  }

  getDistance({ x, y, z }: Vector3): number {
    const { halfLength, radius, bevel, recess } = this;
    const radial = getLength(x, 0, z);
    const grooveDepth = recess * (1 - smoothstep(abs(radial / radius - 0.56), 0.22, 0.29));
    const axial = abs(y) - halfLength + grooveDepth;
    return getCornerDistance(radial - radius + bevel, axial + bevel, -Infinity) - bevel;
  }
}

import { visitPoints, type PointCloud } from '../geometry/surface';
import { Box2, degToRad, Vector2, Vector3 } from '../math';

/** `azimuth` 0 faces the figure's front, 90 its left side and 180 its back. */
export type View = { azimuth: number; elevation: number };

const TARGET_DISTANCE = 750;

/** Returns the unit vector from the scene towards a viewer or light. */
export function getViewDirection({ azimuth, elevation }: View): Vector3 {
  return new Vector3().setFromSphericalCoords(1, degToRad(90 - elevation), degToRad(azimuth));
}

/** A perspective camera. Its image plane passes through `target`; y points down; units are cm. */
export class Camera {
  readonly position: Vector3;
  /** The square of the image plane that is rendered. */
  readonly viewport = new Box2();
  private readonly forward: Vector3;
  private readonly right: Vector3;
  private readonly down: Vector3;

  constructor(
    readonly view: View,
    target: Vector3,
  ) {
    this.forward = getViewDirection(view).negate();
    this.right = this.forward
      .clone()
      .cross(new Vector3(0, 1, 0))
      .normalize();
    this.down = this.forward.clone().cross(this.right);
    this.position = target.clone().addScaledVector(this.forward, -TARGET_DISTANCE);
  }

  /** Replaces `point` with its image plane coordinates and, as z, its distance from the camera. */
  projectPoint(point: Vector3): Vector3 {
    point.sub(this.position);
    const scale = TARGET_DISTANCE / point.dot(this.forward);
    return point.set(point.dot(this.right) * scale, point.dot(this.down) * scale, point.length());
  }

  /** Writes the direction of the ray through (`x`, `y`) of the image plane to `direction`. */
  computeRayDirection(x: number, y: number, direction: Vector3): Vector3 {
    direction.copy(this.forward).multiplyScalar(TARGET_DISTANCE);
    return direction.addScaledVector(this.right, x).addScaledVector(this.down, y).normalize();
  }

  /** Returns the bounds of the points of `clouds` above height `minY` in the image plane. */
  projectBounds(clouds: PointCloud[], minY = -Infinity): Box2 {
    const bounds = new Box2();
    const imagePoint = new Vector2();
    for (const cloud of clouds)
      visitPoints(cloud, (point) => {
        if (point.y > minY) bounds.expandByPoint(imagePoint.copy(this.projectPoint(point)));
      });
    return bounds;
  }
}

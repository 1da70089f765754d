import {
  createFrame,
  degToRad,
  MathUtils,
  offsetFrame,
  ORIGIN,
  Vector3,
  type Matrix4,
} from '../math';

const { clamp, smoothstep } = MathUtils;
const Y_AXIS = new Vector3(0, 1, 0);
/** Keeps the arc radius finite. */
const MIN_ANGLE = 0.001;

/**
 * An invertible deformation of the y axis from `startY` to `endY`: a twist about the axis by
 * `twistAngle`, then a circular arc towards +z by `angle`. Space outside that range stays rigid.
 */
export class Bend {
  /** The rigid transform of the points beyond `endY`. */
  readonly endFrame: Matrix4;
  private readonly radius: number;
  private readonly endSine: number;
  private readonly endCosine: number;
  private readonly twistRad: number;

  constructor(
    private readonly startY: number,
    private readonly endY: number,
    angle: number,
    twistAngle = 0,
  ) {
    const angleRad = degToRad(Math.abs(angle) < MIN_ANGLE ? MIN_ANGLE : angle);
    this.radius = (endY - startY) / angleRad;
    this.endSine = Math.sin(angleRad);
    this.endCosine = Math.cos(angleRad);
    this.twistRad = degToRad(twistAngle);
    const arcEnd = createFrame(
      [0, startY + this.radius * this.endSine, this.radius * (1 - this.endCosine)],
      angle,
    );
    this.endFrame = offsetFrame(offsetFrame(arcEnd, ORIGIN, 0, twistAngle), [0, -endY, 0]);
  }

  /** Deforms `point` in place. */
  deformPoint(point: Vector3): void {
    this.twistPoint(point, this.twistRad);
    const arcLength = clamp(point.y, this.startY, this.endY) - this.startY;
    const tangential = point.y - this.startY - arcLength;
    const radial = this.radius - point.z;
    const sine = Math.sin(arcLength / this.radius);
    const cosine = Math.cos(arcLength / this.radius);
    point.y = this.startY + radial * sine + tangential * cosine;
    point.z = this.radius - radial * cosine + tangential * sine;
  }

  /** The inverse of `deformPoint`. */
  restorePoint(point: Vector3): void {
    const y = point.y - this.startY;
    if (y <= 0) return;
    const z = this.radius - point.z;
    const tangential = y * this.endCosine - z * this.endSine;
    if (tangential >= 0) {
      point.y = this.endY + tangential;
      point.z = this.radius - y * this.endSine - z * this.endCosine;
    } else {
      point.y = this.startY + this.radius * Math.atan(y / z);
      point.z = this.radius - Math.sign(z) * Math.sqrt(y * y + z * z);
    }
    this.twistPoint(point, -this.twistRad);
  }

  private twistPoint(point: Vector3, angleRad: number): void {
    if (angleRad === 0) return;
    point.applyAxisAngle(Y_AXIS, angleRad * smoothstep(point.y, this.startY, this.endY));
  }
}

import type { Material } from '../materials';
import { Vector3, type Color, type Matrix4 } from '../math';
import type { Bend } from './Bend';
import type { Solid } from './solids';

type ShapeOptions = {
  /** Radius of the smooth union with all preceding shapes. The default, 0, is a hard union. */
  blendRadius?: number;
  bend?: Bend;
  /** Overrides the material's colour. `localPoint` is in the coordinates of the solid. */
  getColor?: (localPoint: Vector3) => Color;
};

const localPoint = new Vector3();

/** A solid positioned in the world. */
export class Shape {
  readonly blendRadius: number;
  readonly bend: Bend | undefined;
  private readonly inverseFrame: Matrix4;

  constructor(
    readonly solid: Solid,
    readonly frame: Matrix4,
    readonly material: Material,
    private readonly options: ShapeOptions = {},
  ) {
    this.blendRadius = options.blendRadius ?? 0;
    this.bend = options.bend;
    this.inverseFrame = frame.clone().invert();
  }

  copyWith(options: ShapeOptions): Shape {
    return new Shape(this.solid, this.frame, this.material, { ...this.options, ...options });
  }

  /** Returns a copy whose current world coordinates become coordinates of `parentFrame`. */
  copyToFrame(parentFrame: Matrix4): Shape {
    const frame = parentFrame.clone().multiply(this.frame);
    return new Shape(this.solid, frame, this.material, this.options);
  }

  getDistance(point: Vector3): number {
    return this.solid.getDistance(this.toLocalPoint(point));
  }

  getColor(point: Vector3): Color {
    return this.options.getColor?.(this.toLocalPoint(point)) ?? this.material.color;
  }

  private toLocalPoint({ x, y, z }: Vector3): Vector3 {
    const matrix = this.inverseFrame.elements;
    localPoint.x = matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12];
    localPoint.y = matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13];
    localPoint.z = matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
    this.bend?.restorePoint(localPoint);
    return localPoint;
  }
}

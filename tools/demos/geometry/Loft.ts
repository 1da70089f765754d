import { randomUUID } from 'node:crypto';
import { Box3, Vector3 } from '../math';
import type { Grid } from './Grid';
import type { Solid } from './solids';

/** Grid columns span the angles from -180 to 180 inclusive. */
export const COLUMN_COUNT = 193;
export const ROW_HEIGHT = 0.33;

/** The cross-sections span `bottomY` to `topY`; ellipsoidal caps extend to `minY` and `maxY`. */
export type LoftExtent = { minY: number; bottomY: number; topY: number; maxY: number };

/** Returns `Math.atan2(x, z)` in turns, within 0.0001 turns and several times faster. */
function approximateTurns(x: number, z: number): number {
  const ratio = (Math.abs(x) - Math.abs(z)) / (Math.abs(x) + Math.abs(z) + 1e-12);
  const square = ratio * ratio;
  const quadrantTurns =
    0.125 + ratio * (0.15903 + square * (-0.05112 + square * (0.02328 - square * 0.00619)));
  const turns = z < 0 ? 0.5 - quadrantTurns : quadrantTurns;
  return x < 0 ? -turns : turns;
}

/** A solid around the y axis whose radius is tabulated over angle and y. */
export class Loft implements Solid {
  readonly cacheKey = randomUUID();
  readonly bounds: Box3;

  constructor(
    private readonly radii: Grid,
    private readonly extent: LoftExtent,
  ) {
    const radius = radii.values.reduce((a, b) => Math.max(a, b));
    this.bounds = new Box3(
      new Vector3(-radius, extent.minY, -radius),
      new Vector3(radius, extent.maxY, radius),
    );
  }

  /** Returns the value of `grid`, which has the layout of `radii`, at the angle and y of a point. */
  sampleGrid(grid: Grid, { x, y, z }: Vector3): number {
    const column = (approximateTurns(x, z) + 0.5) * (COLUMN_COUNT - 1);
    return grid.sampleValue(column, (y - this.extent.minY) / ROW_HEIGHT);
  }

  getDistance(point: Vector3): number {
    const { x, y, z } = point;
    const { minY, bottomY, topY, maxY } = this.extent;
    const radius = this.sampleGrid(this.radii, point);
    const radial = Math.sqrt(x * x + z * z);
    if (y >= bottomY && y <= topY) return radial - radius;
    const capHeight = y > topY ? maxY - topY : bottomY - minY;
    const u = radial / radius;
    const v = (y > topY ? y - topY : bottomY - y) / capHeight;
    const scale = Math.sqrt(u * u + v * v);
    const gradient = Math.sqrt((u * u) / (radius * radius) + (v * v) / (capHeight * capHeight));
    return (scale * (scale - 1)) / gradient;
  }
}

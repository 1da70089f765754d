import type { PointCloud } from '../geometry/surface';
import { orientFrame, ORIGIN, type Box3, type Matrix4, type Vector3 } from '../math';

const DEPTH_BIAS = 0.6;

/** The depth map of a directional light. A texel is 1 cm wide. */
export class ShadowMap {
  /** Maps a world point to (column, height towards the light, row). */
  private readonly projection: Matrix4;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly heights: Float32Array;

  constructor(direction: Vector3, surface: PointCloud, surfaceBounds: Box3) {
    this.projection = orientFrame(ORIGIN, direction.toArray()).invert();
    const { min, max } = surfaceBounds.clone().applyMatrix4(this.projection).expandByScalar(2);
    // An integer translation keeps texels fixed in world space, so static shadows do not flicker.
    this.projection.setPosition(min.floor().clone().negate());
    this.columnCount = Math.ceil(max.x - min.x);
    this.rowCount = Math.ceil(max.z - min.z);
    this.heights = new Float32Array(this.columnCount * this.rowCount);
    this.insertPoints(surface);
  }

  /** Returns the lit fraction of a point, by bilinear percentage-closer filtering. */
  getVisibility({ x, y, z }: Vector3): number {
    const { heights, columnCount, rowCount } = this;
    const matrix = this.projection.elements;
    const column = matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12];
    const height = matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13] + DEPTH_BIAS;
    const row = matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
    if (column < 0 || row < 0 || column >= columnCount - 1 || row >= rowCount - 1) return 1;
    const index = (row | 0) * columnCount + (column | 0);
    const u = column - (column | 0);
    const v = row - (row | 0);
    // Arithmetic on the comparisons avoids branches, which are unpredictable here.
    const lower =
      Number((heights[index] ?? 0) < height) * (1 - u) +
      Number((heights[index + 1] ?? 0) < height) * u;
    const upper =
      Number((heights[index + columnCount] ?? 0) < height) * (1 - u) +
      Number((heights[index + columnCount + 1] ?? 0) < height) * u;
    return lower * (1 - v) + upper * v;
  }

  private insertPoints(surface: PointCloud): void {
    const { heights, columnCount } = this;
    const [ux, hx, vx, , uy, hy, vy, , uz, hz, vz, , u0, h0, v0] = this.projection.elements;
    for (let offset = 0; offset < surface.length; offset += 3) {
      const x = surface[offset] ?? 0;
      const y = surface[offset + 1] ?? 0;
      const z = surface[offset + 2] ?? 0;
      const column = (ux * x + uy * y + uz * z + u0 + 0.5) | 0;
      const row = (vx * x + vy * y + vz * z + v0 + 0.5) | 0;
      const height = hx * x + hy * y + hz * z + h0;
      const index = row * columnCount + column;
      if (height > (heights[index] ?? 0)) heights[index] = height;
    }
  }
}

import { CatmullRomCurve3 } from 'three/src/extras/curves/CatmullRomCurve3.js';
import { Box3, MathUtils, type Vector3 } from '../math';

const { clamp } = MathUtils;
const EDGES_PER_CONTROL_POINT = 5;

/** A smooth closed curve in the xy plane. */
export class Outline {
  readonly bounds: Box3;
  private readonly edges: { start: Vector3; end: Vector3 }[];

  constructor(controlPoints: Vector3[]) {
    const curve = new CatmullRomCurve3(controlPoints, true);
    const edgeCount = controlPoints.length * EDGES_PER_CONTROL_POINT;
    this.edges = Array.from({ length: edgeCount }, (_, index) => ({
      start: curve.getPoint(index / edgeCount),
      end: curve.getPoint(((index + 1) % edgeCount) / edgeCount),
    }));
    this.bounds = new Box3().setFromPoints(this.edges.map(({ start }) => start));
  }

  /** Returns the distance from (`x`, `y`) to the curve, positive inside and negative outside. */
  getInset(x: number, y: number): number {
    let minSquaredDistance = Infinity;
    let sign = -1;
    for (const { start, end } of this.edges) {
      const edgeX = end.x - start.x;
      const edgeY = end.y - start.y;
      const offsetX = x - start.x;
      const offsetY = y - start.y;
      const weight = clamp(
        (offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY),
        0,
        1,
      );
      const deltaX = offsetX - weight * edgeX;
      const deltaY = offsetY - weight * edgeY;
      minSquaredDistance = Math.min(minSquaredDistance, deltaX * deltaX + deltaY * deltaY);
      const crossesRow = start.y > y !== end.y > y;
      if (crossesRow && offsetX < (edgeX * offsetY) / edgeY) sign = -sign;
    }
    return sign * Math.sqrt(minSquaredDistance);
  }
}

import type { Material } from '../materials';
import { Box3, Color, MathUtils, Vector3 } from '../math';
import type { Shape } from './Shape';
import { sampleSurface } from './surface';

const { smoothstep } = MathUtils;
const CELL_SIZE = 3;
const CELL_RADIUS = (CELL_SIZE * Math.sqrt(3)) / 2;
/** Distances are clamped to this value, because a cell omits the shapes that are farther away. */
const MAX_DISTANCE = 1.5;
/** Colours of one material are mixed where their shapes' distances differ by less than this. */
const COLOR_BLEND_WIDTH = 0.45;
const NO_SHAPES: Shape[] = [];

/** Returns the distance from a cell's centre within which `shape` affects the cell. */
function getInfluenceRadius({ blendRadius }: Shape): number {
  return CELL_RADIUS + Math.max(MAX_DISTANCE, blendRadius * 1.8);
}

function getInfluenceBounds(shape: Shape): Box3 {
  const bounds = shape.bend
    ? new Box3().setFromArray(sampleSurface([shape]))
    : shape.solid.bounds.clone().applyMatrix4(shape.frame);
  bounds.expandByScalar(getInfluenceRadius(shape));
  bounds.min.divideScalar(CELL_SIZE).round().multiplyScalar(CELL_SIZE);
  return bounds;
}

/** The signed distance field of the smooth union of shapes, culled by a uniform grid. */
export class Field {
  private readonly bounds = new Box3();
  private readonly cellCounts: Vector3;
  private readonly cells: Shape[][];

  constructor(shapes: Shape[]) {
    const entries = shapes.map((shape) => ({ shape, bounds: getInfluenceBounds(shape) }));
    for (const { bounds } of entries) this.bounds.union(bounds);
    this.cellCounts = this.bounds.getSize(new Vector3()).divideScalar(CELL_SIZE).ceil();
    const { x, y, z } = this.cellCounts;
    this.cells = new Array<Shape[]>(x * y * z).fill(NO_SHAPES);
    for (const { shape, bounds } of entries) this.insertShape(shape, bounds);
  }

  getDistance(point: Vector3): number {
    let result = 1000;
    for (const shape of this.getShapes(point)) {
      const distance = shape.getDistance(point);
      const overlap = shape.blendRadius - Math.abs(result - distance);
      if (distance < result) result = distance;
      if (overlap > 0) result -= (overlap * overlap) / (4 * shape.blendRadius);
    }
    return Math.min(result, MAX_DISTANCE);
  }

  /** Returns the material at `point`, which must be on the surface. */
  getMaterial(point: Vector3): Material {
    const candidates = this.getShapes(point).map((shape) => ({
      shape,
      distance: shape.getDistance(point),
    }));
    const nearest = candidates.reduce((a, b) => (b.distance < a.distance ? b : a));
    const { material } = nearest.shape;
    const color = new Color();
    let totalWeight = 0;
    for (const { shape, distance } of candidates) {
      const weight = 1 - smoothstep(distance - nearest.distance, 0, COLOR_BLEND_WIDTH);
      if (weight === 0 || shape.material !== material) continue;
      totalWeight += weight;
      color.lerp(shape.getColor(point), weight / totalWeight);
    }
    return { color, specular: material.specular, isMetal: material.isMetal };
  }

  private insertShape(shape: Shape, { min, max }: Box3): void {
    const influenceRadius = getInfluenceRadius(shape);
    const center = new Vector3();
    for (let x = min.x + CELL_SIZE / 2; x < max.x; x += CELL_SIZE)
      for (let y = min.y + CELL_SIZE / 2; y < max.y; y += CELL_SIZE)
        for (let z = min.z + CELL_SIZE / 2; z < max.z; z += CELL_SIZE) {
          if (shape.getDistance(center.set(x, y, z)) > influenceRadius) continue;
          this.cells[this.getCellIndex(center)] = [...this.getShapes(center), shape];
        }
  }

  private getShapes(point: Vector3): Shape[] {
    if (!this.bounds.containsPoint(point)) return NO_SHAPES;
    return this.cells[this.getCellIndex(point)] ?? NO_SHAPES;
  }

  private getCellIndex(point: Vector3): number {
    const { min } = this.bounds;
    const x = ((point.x - min.x) / CELL_SIZE) | 0;
    const y = ((point.y - min.y) / CELL_SIZE) | 0;
    const z = ((point.z - min.z) / CELL_SIZE) | 0;
    return ((x * this.cellCounts.y + y) * this.cellCounts.z + z) | 0;
  }
}

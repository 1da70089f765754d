import type { Scene } from '../createScene';
import { Field } from '../geometry/Field';
import { Grid } from '../geometry/Grid';
import { computeNormal, visitPoints } from '../geometry/surface';
import { Vector3, type Color } from '../math';
import type { Camera } from './Camera';
import { Lighting } from './Lighting';

/** Width of a tile of the image plane. A surface point bounds the rays of 3 × 3 tiles. */
const TILE_SIZE = 1.1;
/** Covers the fillets of smooth unions, which the surface points omit. */
const DEPTH_MARGIN = 1.2;
const HIT_DISTANCE = 0.04;
/** Lofts overestimate distances on slopes, so a full step could pass through the surface. */
const STEP_FACTOR = 0.92;

/** Sphere-traces each ray between the nearest and farthest surface points of its tile. */
export class RayMarcher {
  private readonly field: Field;
  private readonly lighting: Lighting;
  private readonly negatedNearDepths: Grid;
  private readonly farDepths: Grid;
  private readonly point = new Vector3();
  private readonly normal = new Vector3();
  private readonly direction = new Vector3();

  constructor(
    { figure, equipment, surface }: Scene,
    private readonly camera: Camera,
  ) {
    this.field = new Field([...figure, ...equipment]);
    this.lighting = new Lighting(camera.view, surface);
    const { min, max } = camera.viewport;
    const tileCount = Math.ceil((max.x - min.x) / TILE_SIZE);
    this.negatedNearDepths = new Grid(tileCount, tileCount, -Infinity);
    this.farDepths = new Grid(tileCount, tileCount);
    visitPoints(surface, (point) => {
      const { x, y, z: depth } = camera.projectPoint(point);
      const column = Math.floor((x - min.x) / TILE_SIZE);
      const row = Math.floor((y - min.y) / TILE_SIZE);
      if (Math.min(column, row) >= 1 && Math.max(column, row) < tileCount - 1)
        this.insertDepth(column, row, depth);
    });
  }

  /** Returns the sRGB colour at (`x`, `y`) of the image plane, or null if the ray hits nothing. */
  traceRay(x: number, y: number): Color | null {
    const { camera, field, point, normal, direction } = this;
    const column = (x - camera.viewport.min.x) / TILE_SIZE;
    const row = (y - camera.viewport.min.y) / TILE_SIZE;
    const farDepth = this.farDepths.getValue(column, row);
    if (farDepth === 0) return null;
    camera.computeRayDirection(x, y, direction);
    let depth = -this.negatedNearDepths.getValue(column, row);
    while (depth < farDepth) {
      const distance = field.getDistance(
        point.copy(camera.position).addScaledVector(direction, depth),
      );
      if (distance < HIT_DISTANCE) {
        computeNormal(field, point, normal);
        return this.lighting.shadePoint(point, normal, direction, field.getMaterial(point));
      }
      depth += distance * STEP_FACTOR + HIT_DISTANCE;
    }
    return null;
  }

  private insertDepth(centerColumn: number, centerRow: number, depth: number): void {
    for (let row = centerRow - 1; row <= centerRow + 1; row++)
      for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
        this.negatedNearDepths.storeMaximum(column, row, DEPTH_MARGIN - depth);
        this.farDepths.storeMaximum(column, row, DEPTH_MARGIN + depth);
      }
  }
}

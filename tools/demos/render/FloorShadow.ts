import { Grid } from '../geometry/Grid';
import { visitPoints, type PointCloud } from '../geometry/surface';
import { MathUtils, type Vector3 } from '../math';

const { smoothstep } = MathUtils;
const CELL_SIZE = 1.5;
const CELL_COUNT = 280;
/** Top-down silhouettes of the geometry below `maxHeight`. `blurRadius` is in cells. */
const LAYERS = [
  { maxHeight: 3, blurRadius: 1, opacity: 0.32 },
  { maxHeight: 22, blurRadius: 3, opacity: 0.22 },
];

const toCell = (coordinate: number) => coordinate / CELL_SIZE + CELL_COUNT / 2;

/** The soft contact shadow on the plane y = 0. */
export class FloorShadow {
  private opacities = new Grid(CELL_COUNT, CELL_COUNT);

  constructor(surface: PointCloud) {
    const negatedHeights = new Grid(CELL_COUNT, CELL_COUNT, -Infinity);
    visitPoints(surface, ({ x, y, z }) =>
      negatedHeights.storeMaximum(toCell(x) + 0.5, toCell(z) + 0.5, -y),
    );
    for (const { maxHeight, blurRadius, opacity } of LAYERS)
      this.opacities = negatedHeights
        .mapValues((_column, _row, value) => 1 - smoothstep(-value, maxHeight * 0.3, maxHeight))
        .blurValues(blurRadius, blurRadius)
        .mapValues((column, row, value) => this.opacities.getValue(column, row) + value * opacity);
  }

  /** Returns the opacity where the ray from `origin` along `direction` meets the floor. */
  getOpacity(origin: Vector3, direction: Vector3): number {
    if (direction.y >= 0) return 0;
    const distance = -origin.y / direction.y;
    return this.opacities.sampleValue(
      toCell(origin.x + direction.x * distance),
      toCell(origin.z + direction.z * distance),
    );
  }
}

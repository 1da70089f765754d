import { CubicInterpolant } from 'three/src/math/interpolants/CubicInterpolant.js';
import type { Muscle } from '@/domain/model';
import { Grid } from '../../geometry/Grid';
import { COLUMN_COUNT, Loft, ROW_HEIGHT, type LoftExtent } from '../../geometry/Loft';
import { Outline } from '../../geometry/Outline';
import { MathUtils, Vector3 } from '../../math';

const { clamp, degToRad, lerp, smoothstep } = MathUtils;
/** Insets are not computed farther than this outside an outline's bounds. */
const OUTLINE_MARGIN = 2;

type Section = [y: number, lateral: number, medial: number, anterior: number, posterior: number];

/** A `relief` region shapes the surface and is never tinted. */
type RegionName = Muscle | 'hair' | 'relief';

/**
 * A raised region. It reaches its height at `falloff` inside `outline`, a list of "angle,y"
 * vertices in which angle 0 is anterior, 90 lateral and 180 posterior.
 */
type Patch = [
  name: RegionName,
  bottomHeight: number,
  topHeight: number,
  falloff: number,
  outline: string,
];

type BodyPartOptions = {
  /** Radii in ascending order of y. */
  sections: Section[];
  capHeights: [bottom: number, top: number];
  patches?: Patch[];
  /** Superellipse exponent of the sections; 2 is an ellipse. */
  exponent?: number;
  /** Mirrors the patches to negative angles. */
  isSymmetric?: boolean;
};

export type BodyPart = {
  loft: Loft;
  /** Depth of the creases between patches. */
  concavity: Grid;
  /** `insets` holds the distance to the region's outline, positive inside. */
  regions: { name: RegionName; insets: Grid }[];
};

const getAngleRad = (column: number) => ((2 * column) / (COLUMN_COUNT - 1) - 1) * Math.PI;

function bakeSections({ sections, exponent = 2 }: BodyPartOptions, extent: LoftExtent): Grid {
  const profile = new CubicInterpolant(
    Float64Array.from(sections, ([y]) => y),
    Float64Array.from(sections.flatMap(([, ...radii]) => radii)),
    4,
  );
  const radii = new Grid(COLUMN_COUNT, Math.ceil((extent.maxY - extent.minY) / ROW_HEIGHT) + 2);
  for (let row = 0; row < radii.rowCount; row++) {
    const y = extent.minY + row * ROW_HEIGHT;
    // Odd reflection about the end sections keeps the tangent continuous into the caps.
    const clampedY = clamp(y, extent.bottomY, extent.topY);
    const reflected = Array.from(profile.evaluate(2 * clampedY - y));
    const [lateral = 0, medial = 0, anterior = 0, posterior = 0] = Array.from(
      profile.evaluate(clampedY),
      (radius, index) => 2 * radius - (reflected[index] ?? 0),
    );
    for (let column = 0; column < radii.columnCount; column++) {
      const sine = Math.sin(getAngleRad(column));
      const cosine = Math.cos(getAngleRad(column));
      const x = Math.abs(sine / (sine > 0 ? lateral : medial));
      const z = Math.abs(cosine / (cosine > 0 ? anterior : posterior));
      radii.setValue(column, row, (x ** exponent + z ** exponent) ** (-1 / exponent));
    }
  }
  return radii;
}

/** Unrolls the "angle,y" vertices of `text` from a cylinder of `radius` onto the xy plane. */
function parseOutline(text: string, radius: number): Outline {
  return new Outline(
    text.split(' ').map((vertex) => {
      const [angle = 0, y = 0] = vertex.split(',').map(Number);
      return new Vector3(degToRad(angle) * radius, y);
    }),
  );
}

export function bakeBodyPart(options: BodyPartOptions): BodyPart {
  const { sections, capHeights, patches = [], isSymmetric = false } = options;
  const bottomY = Math.min(...sections.map(([y]) => y));
  const topY = Math.max(...sections.map(([y]) => y));
  const extent = { minY: bottomY - capHeights[0], bottomY, topY, maxY: topY + capHeights[1] };
  const baseRadii = bakeSections(options, extent);
  const sectionRadii = sections.flatMap(([, ...radii]) => radii);
  const meanRadius = sectionRadii.reduce((sum, radius) => sum + radius) / sectionRadii.length;
  const circumference = 2 * Math.PI * meanRadius;
  const heights = new Grid(baseRadii.columnCount, baseRadii.rowCount);

  const regions = patches.map(([name, bottomHeight, topHeight, falloff, vertices]) => {
    const outline = parseOutline(vertices, meanRadius);
    const { min, max } = outline.bounds;
    const insets = baseRadii.mapValues((column, row) => {
      const y = extent.minY + row * ROW_HEIGHT;
      if (y < min.y - OUTLINE_MARGIN || y > max.y + OUTLINE_MARGIN) return -OUTLINE_MARGIN;
      const arc = (isSymmetric ? Math.abs(getAngleRad(column)) : getAngleRad(column)) * meanRadius;
      const x = arc - Math.round((arc - (min.x + max.x) / 2) / circumference) * circumference;
      if (x < min.x - OUTLINE_MARGIN || x > max.x + OUTLINE_MARGIN) return -OUTLINE_MARGIN;
      const inset = outline.getInset(x, y);
      const height = lerp(bottomHeight, topHeight, smoothstep(y, min.y, max.y));
      heights.storeMaximum(column, row, height * (1 - (1 - clamp(inset / falloff, 0, 1)) ** 2));
      return inset;
    });
    return { name, insets };
  });

  // Blurring removes the ridge along each outline's medial axis.
  const relief = heights.blurValues(3, 2);
  const radii = baseRadii.mapValues((column, row, radius) => radius + relief.getValue(column, row));
  const concavity = relief
    .blurValues(4, 3)
    .mapValues((column, row, height) => height - relief.getValue(column, row));
  return { loft: new Loft(radii, extent), concavity, regions };
}

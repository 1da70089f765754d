// The colours of the figure: muscle tint, hair and shorts.
import type { Exercise, Muscle } from '@/domain/model';
import { FABRIC, FABRIC_TRIM, HAIR, PRIMARY_MUSCLE, SECONDARY_MUSCLE, SKIN } from '../materials';
import { Color, MathUtils, type Vector3 } from '../math';
import type { BodyPart } from './anatomy/bakeBodyPart';

const { smoothstep } = MathUtils;
const CREASE_FILTER = new Color(0.5, 0.45, 0.42);
const TRIM_WIDTH = 1.8;
const GLUTE_BUNDLE_COUNT = 14;

export type WorkedMuscles = Pick<Exercise, 'muscles' | 'secondaryMuscles'>;
type Texture = (localPoint: Vector3) => Color;

export function getMuscleColor(
  muscle: Muscle,
  { muscles, secondaryMuscles }: WorkedMuscles,
): Color {
  if (muscles.includes(muscle)) return PRIMARY_MUSCLE.color;
  return secondaryMuscles.includes(muscle) ? SECONDARY_MUSCLE.color : SKIN.color;
}

/** Darkens `color` in place, which keeps muscles legible under frontal light. */
function darkenCrease(color: Color, weight: number): Color {
  return color.lerp(color.clone().multiply(CREASE_FILTER), weight);
}

export function createSkinTexture(
  { loft, concavity, regions }: BodyPart,
  worked: WorkedMuscles,
): Texture {
  const createLayer = (names: string[], color: Color) => ({
    color,
    grids: regions.filter(({ name }) => names.includes(name)).map(({ insets }) => insets),
  });
  const layers = [
    createLayer(['hair'], HAIR.color),
    createLayer(worked.secondaryMuscles, SECONDARY_MUSCLE.color),
    createLayer(worked.muscles, PRIMARY_MUSCLE.color),
  ];
  const baseColor = SKIN.color;
  return (point) => {
    const color = baseColor.clone();
    for (const layer of layers) {
      let inset = -Infinity;
      for (const grid of layer.grids) inset = Math.max(inset, loft.sampleGrid(grid, point));
      color.lerp(layer.color, smoothstep(inset, -0.8, -0.2));
    }
    return darkenCrease(color, 0.6 * smoothstep(loft.sampleGrid(concavity, point), -0.03, 0.26));
  };
}

/** Covers `texture` with close-fitting shorts where `getInset` of the local y is positive. */
export function addShorts(texture: Texture, getInset: (y: number) => number): Texture {
  return (point) => {
    const inset = getInset(point.y);
    return texture(point)
      .lerp(FABRIC_TRIM.color, smoothstep(inset, -0.15, 0.15))
      .lerp(FABRIC.color, smoothstep(inset - TRIM_WIDTH, -0.15, 0.15));
  };
}

/** A worked glute shows its fibre bundles, which are meridians about the local y axis. */
export function createGluteTexture({ muscles, secondaryMuscles }: WorkedMuscles): Texture {
  if (![...muscles, ...secondaryMuscles].includes('glutes')) return () => FABRIC.color;
  // The secondary colour is close to a skin tone, so the shorts take a weak primary tint instead.
  const color = FABRIC.color
    .clone()
    .lerp(PRIMARY_MUSCLE.color, muscles.includes('glutes') ? 1 : 0.35);
  return ({ x, z }) => {
    const crease = smoothstep(Math.cos(GLUTE_BUNDLE_COUNT * Math.atan2(x, z)), 0.3, 1);
    return darkenCrease(color.clone(), 0.3 * crease);
  };
}

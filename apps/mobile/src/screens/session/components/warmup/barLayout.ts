import type { Unit } from '@/domain/model';
import { stackPlates } from '@/domain/plates';
import { convertToKg } from '@/domain/weight';

// All lengths are in the drawing's viewBox units.
export const DRAWING_HEIGHT = 140;
export const SLEEVE_START_X = 104;
export const CLAMP_WIDTH = 12;
const MIN_SLEEVE_END_X = 310;
const END_MARGIN = 28;
const PLATE_GAP = 3;
const STACK_WIDTH = 64;
const MAX_REPEAT_COUNT = 5;

/** Competition colours. The bounds give 55, 45, 35 and 25 lb the look of 25, 20, 15 and 10 kg. */
const PLATE_STYLES = [
  { minKg: 24, width: 36, height: 140, fill: 'accent', labelColor: 'accent-foreground' },
  { minKg: 19, width: 33, height: 140, fill: 'teal', labelColor: 'on-fill' },
  { minKg: 14, width: 30, height: 124, fill: 'gold-fill', labelColor: 'on-gold-fill' },
  { minKg: 9, width: 28, height: 106, fill: 'green', labelColor: 'on-fill' },
  { minKg: 4, width: 26, height: 82, fill: 'foreground', labelColor: 'surface' },
  { minKg: 2, width: 27, height: 64, fill: 'muted', labelColor: 'surface' },
] as const;
const SMALL_PLATE_STYLE = { width: 32, height: 48, fill: 'muted', labelColor: 'surface' } as const;

/** Positions `plates`, in `unit`, and a clamp on a sleeve that grows to hold them. */
export function calculateBarLayout(plates: number[], unit: Unit) {
  let nextX = SLEEVE_START_X + PLATE_GAP;
  const plateLayouts = stackPlates(plates, MAX_REPEAT_COUNT).map((stack) => {
    const sizeKg = convertToKg(stack.size, unit);
    const style = PLATE_STYLES.find(({ minKg }) => sizeKg >= minKg) ?? SMALL_PLATE_STYLE;
    const width = stack.count > 1 ? STACK_WIDTH : style.width;
    const x = nextX;
    nextX += width + PLATE_GAP;
    return { ...style, stack, x, width };
  });
  const sleeveEndX = Math.max(nextX + CLAMP_WIDTH + END_MARGIN / 2, MIN_SLEEVE_END_X);
  return { plateLayouts, clampX: nextX, sleeveEndX, drawingWidth: sleeveEndX + END_MARGIN };
}

export type PlateLayout = ReturnType<typeof calculateBarLayout>['plateLayouts'][number];

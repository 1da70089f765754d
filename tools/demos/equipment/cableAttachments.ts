import type { Side, Skeleton } from '../figure/skeleton';
import { createCapsule, mirrorShapes } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { RUBBER } from '../materials';
import {
  addPoints,
  lerpPoints,
  measureDistance,
  movePoint,
  replaceX,
  subtractPoints,
  type Point,
} from '../math';
import { createTubes } from './frames';
import { createHandle, getHandlePoint } from './machines';

/** `anchor` is the point where the cable ends. */
export type CableAttachment = { anchor: Point; shapes: Shape[] };

const ROPE_HALF_LENGTH = 31;

const moveTowards = (origin: Point, target: Point, distance: number) =>
  movePoint(origin, subtractPoints(target, origin), distance);

/** Creates a bar parallel to the x axis at the y and z of `grip`. */
export function createStraightBar(grip: Point, halfWidth = 26): CableAttachment {
  return {
    anchor: replaceX(grip, 0),
    shapes: createTubes([replaceX(grip, -halfWidth), replaceX(grip, halfWidth)]),
  };
}

export function createLatBar(grip: Point): CableAttachment {
  const { anchor, shapes } = createStraightBar(grip, 44);
  const end = replaceX(grip, 44);
  const angledEnds = mirrorShapes(createTubes([end, addPoints(end, [14, -7, 0])], 1.7, RUBBER));
  return { anchor, shapes: [...shapes, ...angledEnds] };
}

/** Creates a rope of constant length, taut towards `pulley`. `knobSide` is a side of the fist. */
export function createRope(
  { left, right, sides }: Skeleton,
  pulley: Point,
  knobSide: 'thumb' | 'littleFinger',
): CableAttachment {
  const sign = knobSide === 'thumb' ? 1 : -1;
  const getEntry = (side: Side) => getHandlePoint(side, -5 * sign);
  const midpoint = lerpPoints(getEntry(left), getEntry(right), 0.5);
  const halfGap = measureDistance(midpoint, getEntry(left));
  if (halfGap >= ROPE_HALF_LENGTH)
    throw new Error(
      `Hands are ${2 * halfGap} cm apart, expected less than ${2 * ROPE_HALF_LENGTH}`,
    );
  const anchor = moveTowards(midpoint, pulley, Math.sqrt(ROPE_HALF_LENGTH ** 2 - halfGap ** 2));
  const shapes = sides.flatMap((side) => {
    const knob = getHandlePoint(side, 6.2 * sign);
    return [
      ...createTubes([anchor, getEntry(side), knob], 1.3, RUBBER),
      createCapsule(knob, getHandlePoint(side, 7 * sign), 2.4, RUBBER),
    ];
  });
  return { anchor, shapes };
}

function createStirrup(side: Side, anchor: Point): Shape[] {
  return [
    createHandle(side),
    ...createTubes([getHandlePoint(side, -7), anchor, getHandlePoint(side, 7)], 0.8),
  ];
}

/** Creates a single handle in the fist of `side`, taut towards `pulley`. */
export function createSingleHandle(side: Side, pulley: Point): CableAttachment {
  const anchor = moveTowards(getHandlePoint(side), pulley, 13);
  return { anchor, shapes: createStirrup(side, anchor) };
}

/** Creates a close-grip handle for both fists, taut towards `pulley`. */
export function createVHandle({ left, sides }: Skeleton, pulley: Point): CableAttachment {
  const anchor = moveTowards(replaceX(getHandlePoint(left), 0), pulley, 15);
  return { anchor, shapes: sides.flatMap((side) => createStirrup(side, anchor)) };
}

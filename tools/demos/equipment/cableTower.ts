import { createCapsule, transformShapes } from '../geometry/primitives';
import type { Shape } from '../geometry/Shape';
import { RUBBER, STEEL } from '../materials';
import {
  createFrame,
  movePoint,
  offsetFrame,
  subtractPoints,
  transformPoint,
  type Point,
} from '../math';
import type { CableAttachment } from './cableAttachments';
import { createAxle, createBeams } from './frames';
import { createCable, createWeightStack } from './machines';

const PULLEY_RADIUS = 5;
/** The cable runs over a pulley above this height, and under a pulley below it. */
const HIGH_PULLEY_HEIGHT = 100;

type CableTowerOptions = {
  pulley: Point;
  attachment: CableAttachment;
  /** The height by which the selected plates are raised. */
  lift: number;
  /** The direction from the pulley to the tower: 0 is +z, 90 is +x and 180 is -z. */
  yaw?: number;
  /** The horizontal distance from the pulley to the tower. */
  boomLength?: number;
  height?: number;
};

/** Creates a weight stack, a pulley on a boom, the attachment and the cable between them. */
export function createCableTower(options: CableTowerOptions): Shape[] {
  const { pulley, attachment, lift, yaw = 0, boomLength = 20, height = 196 } = options;
  const [x, y, z] = pulley;
  const frame = createFrame([x, 0, z], 0, yaw);
  const hub: Point = [0, y, 0];
  const wrapSign = y > HIGH_PULLEY_HEIGHT ? 1 : -1;
  const boomY = y + wrapSign * (PULLEY_RADIUS + 1);
  // The boom's crossbar passes in front of the plates.
  const crossbar: Point[] = [
    [20, boomY, boomLength],
    [20, boomY, boomLength - 9],
    [-20, boomY, boomLength - 9],
    [-20, boomY, boomLength],
  ];
  const boomEnd: Point = [0, boomY, 0];
  const { anchor } = attachment;
  const [, anchorY, anchorZ] = transformPoint(frame.clone().invert(), anchor);
  const tangent = transformPoint(
    frame,
    movePoint(hub, [0, -anchorZ, anchorY - y], wrapSign * PULLEY_RADIUS),
  );
  return [
    ...createWeightStack(offsetFrame(frame, [0, 0, boomLength]), height, lift),
    ...transformShapes(frame, [
      ...createBeams(crossbar, 2),
      ...createBeams([[0, boomY, boomLength - 9], boomEnd], 2),
      createAxle(hub, [-1.4, 1.4], PULLEY_RADIUS + 0.5, RUBBER, { recess: 0.4 }),
      createAxle(hub, [-2, 2], 1.4, STEEL),
    ]),
    createCable(tangent, anchor),
    createCapsule(anchor, movePoint(anchor, subtractPoints(tangent, anchor), 4), 1.8, STEEL, 0.9),
    ...attachment.shapes,
  ];
}

import { createSeat } from '../../equipment/benches';
import { createBeams, createPost } from '../../equipment/frames';
import { createPad, PAD_THICKNESS } from '../../equipment/pads';
import type { LegPose, TorsoPose } from '../../figure/Pose';
import type { Shape } from '../../geometry/Shape';
import { addPoints, createFrame, offsetFrame, transformPoint } from '../../math';

/** A figure that sits on `createSeatWithChestPad()`. */
export const SEATED_AT_CHEST_PAD: TorsoPose & LegPose = {
  pelvis: [0, 55, 0],
  pitch: 6,
  ankle: [16, 9, 34],
  kneePole: [0.12, 1, 1],
};

export function createSeatWithChestPad(): Shape[] {
  const { pelvis, pitch } = SEATED_AT_CHEST_PAD;
  const pad = offsetFrame(createFrame(pelvis, pitch), [0, 33, 11.5], -90);
  const mount = transformPoint(pad, [0, -PAD_THICKNESS, 0]);
  const postTop = addPoints(mount, [0, 0, 12]);
  return [
    ...createSeat(pelvis, 18),
    createPad(pad, 11, 16),
    ...createBeams([mount, postTop]),
    ...createPost(postTop, 4),
  ];
}

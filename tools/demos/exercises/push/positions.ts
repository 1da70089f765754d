// Body positions that several push movements share.
import { BENCH_HEIGHT, getPressBenchTorso } from '../../equipment/benches';
import type { ArmPose, LegPose, TorsoPose } from '../../figure/Pose';

export type BodyPosition = TorsoPose & LegPose & Pick<ArmPose, 'shoulderOffset'>;

/** Returns a figure on `createPressBench(incline)` with flat feet and retracted shoulders. */
export function getLyingPosition(incline: number): BodyPosition {
  return {
    ...getPressBenchTorso(incline),
    shoulderOffset: [0, 0, -1.5],
    ankle: [27, 9, 34],
    kneePole: [0.3, 1, 0.7],
    footYaw: 16,
  };
}

/** The backrest angle of `SEATED`, from horizontal. */
export const SEATED_INCLINE = 84;

export const SEATED: BodyPosition = {
  pelvis: [0, BENCH_HEIGHT + 9.5, 0],
  pitch: SEATED_INCLINE - 90,
  neckFlexion: 4,
  ankle: [22, 9, 43],
  kneePole: [0.25, 1, 1],
  footYaw: 14,
};

import type { DemosBySlug } from '../../Demo';
import { createSeat } from '../../equipment/benches';
import { createLatBar } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createFloorRail, createPost } from '../../equipment/frames';
import { createRollers } from '../../equipment/pads';
import type { Pose } from '../../figure/Pose';
import { getLockoutGrip } from '../../figure/posing';
import { lerp, lerpPoints } from '../../math';

export const PULLDOWN_DEMOS: DemosBySlug = {
  'lat-pulldown': {
    view: { azimuth: 143, elevation: 12 },
    stillPhase: 0.6,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, 55, 0],
        pitch: lerp(-7, -13, Math.sqrt(phase)),
        spineFlexion: lerp(-2, -10, phase),
        neckFlexion: -4 * phase,
        shoulderOffset: [0, -phase, -2 * phase],
        grip: [36, 106, -0.5],
        elbowPole: [0.8, -1, lerp(0.5, -0.1, phase)],
        ankle: [18, 9, 42],
        kneePole: [0.15, 1, 1],
      };
      return { ...pose, grip: lerpPoints(getLockoutGrip(pose, [0, 1, 0.03]), pose.grip, phase) };
    },
    createEquipment: ({ pose, phase }) => [
      ...createCableTower({
        pulley: [0, 184, 7],
        attachment: createLatBar(pose.grip),
        lift: 58 * phase,
        boomLength: 67,
        height: 190,
      }),
      ...createSeat(pose.pelvis, 20),
      ...createFloorRail(4, 74),
      ...createPost([0, 67, 31], 4),
      ...createRollers([0, 64.5, 31]),
    ],
  },
};

import type { DemosBySlug } from '../../Demo';
import { createAxle } from '../../equipment/frames';
import { createHandle } from '../../equipment/machines';
import { SHOULDER } from '../../figure/dimensions';
import type { Pose } from '../../figure/Pose';
import { getChestPoint, getLockoutGrip } from '../../figure/posing';
import { RUBBER, STEEL } from '../../materials';
import { lerp } from '../../math';
import { getKneelingPose } from './kneeling';

const WHEEL_RADIUS = 10;

export const ROLLOUT_DEMOS: DemosBySlug = {
  'ab-wheel-rollout': {
    view: { azimuth: 72, elevation: 3 },
    stillPhase: 0.55,
    getPose(phase) {
      const body = {
        ...getKneelingPose(lerp(0, 58, phase)),
        pitch: lerp(45, 68, phase ** 2),
        spineFlexion: lerp(26, 12, phase ** 2),
        neckFlexion: -4,
      };
      const [, , shoulderZ] = getChestPoint(body, SHOULDER);
      const pose: Pose = {
        ...body,
        grip: [11, WHEEL_RADIUS, shoulderZ],
        elbowPole: [0.8, -phase, phase - 1],
      };
      return { ...pose, grip: getLockoutGrip(pose, [0, 0, 1]) };
    },
    createEquipment: ({ pose, skeleton }) => [
      createAxle(pose.grip, [-3, 3], WHEEL_RADIUS, RUBBER, { bevel: 1.5, recess: 0.8 }),
      createAxle(pose.grip, [-4, 4], 2.6, STEEL),
      ...skeleton.sides.map(createHandle),
    ],
  },
};

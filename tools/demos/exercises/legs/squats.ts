import type { DemosBySlug } from '../../Demo';
import { createBarbell } from '../../equipment/freeWeights';
import { addPoints, createFrame, lerp, ORIGIN, transformPoint, type Point } from '../../math';

const MIDFOOT_Z = 4;
/** The left hand on a bar that rests on the upper back, in chest coordinates. */
const BACK_RACK_GRIP: Point = [40, 54, -10];

export const SQUAT_DEMOS: DemosBySlug = {
  'back-squat': {
    view: { azimuth: 36, elevation: 12 },
    stillPhase: 0.8,
    getPose(phase) {
      const pitch = lerp(10, 39, phase ** 0.75);
      const gripOffset = transformPoint(createFrame(ORIGIN, pitch), BACK_RACK_GRIP);
      const barZ = lerp(1, MIDFOOT_Z, phase);
      const pelvis: Point = [0, lerp(93, 43, phase ** 1.2), barZ - gripOffset[2]];
      return {
        pelvis,
        pitch,
        neckFlexion: -pitch * 0.45,
        grip: addPoints(pelvis, gripOffset),
        elbowPole: [0.2, -1, -0.3 - phase * 0.6],
        shoulderOffset: [0, 0, -2],
        ankle: [20, 9, 0],
        footYaw: 24,
      };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip),
  },
};

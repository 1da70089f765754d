import type { DemosBySlug } from '../../Demo';
import { createAxle } from '../../equipment/frames';
import { createBarbell } from '../../equipment/freeWeights';
import { UPHOLSTERY } from '../../materials';
import { createFrame, lerp, ORIGIN, subtractPoints, transformPoint, type Point } from '../../math';
import { createTransverseBench } from './transverseBench';

const BENCH_EDGE: Point = [0, 40, 0];
/** The point of the back that pivots on `BENCH_EDGE`, in pelvis coordinates. */
const BACK_CONTACT: Point = [0, 36, -10.5];

export const HIP_THRUST_DEMOS: DemosBySlug = {
  'hip-thrust': {
    view: { azimuth: 84, elevation: 1 },
    stillPhase: 1,
    getPose(phase) {
      const pitch = lerp(-42, -90, phase);
      const contactOffset = transformPoint(createFrame(ORIGIN, pitch), BACK_CONTACT);
      const pelvis = subtractPoints(BENCH_EDGE, contactOffset);
      return {
        pelvis,
        pitch,
        neckFlexion: lerp(15, 45, phase),
        grip: transformPoint(createFrame(pelvis, pitch), [31, lerp(11, 1, phase), 12.5]),
        elbowPole: [1, -0.4, -0.3],
        ankle: [16, 9, 78],
        kneePole: [0.2, 1, 0.4],
      };
    },
    createEquipment: ({ pose }) => [
      ...createTransverseBench(BENCH_EDGE),
      ...createBarbell(pose.grip, 14),
      createAxle(pose.grip, [-20, 20], 4, UPHOLSTERY, { bevel: 1.5 }),
    ],
  },
};

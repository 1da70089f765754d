import type { Demo, DemosBySlug } from '../../Demo';
import { BENCH_HEIGHT } from '../../equipment/benches';
import { createHeldDumbbells } from '../../equipment/freeWeights';
import { createPlyoBox } from '../../equipment/stations';
import type { FootPose, Pose, TorsoPose } from '../../figure/Pose';
import { plantFoot, poseArm } from '../../figure/posing';
import { getDirection, lerp, lerpPoints, smoothstep } from '../../math';
import { createTransverseBench } from './transverseBench';

const VIEW: Demo['view'] = { azimuth: 74, elevation: 10 };
const FOOT_X = 10;
const FOOT_YAW = 3;
const BOX_HEIGHT = 40;

/** The left foot is flat at z = 0 and `surfaceY`, and both arms hang at the sides. */
function poseSplitStance(torso: TorsoPose, rightFoot: FootPose, surfaceY = 0): Pose {
  return {
    ...torso,
    ...poseArm(torso, {
      upperArm: getDirection(-5, 11),
      forearm: getDirection(1, 8),
      thumb: [0, 0, 1],
    }),
    neckFlexion: -torso.pitch / 2,
    ankle: [FOOT_X, surfaceY + 9, 0],
    footYaw: FOOT_YAW,
    right: { ...rightFoot, kneePole: [0, -0.5, 1] },
  };
}

/** Returns the height of a swinging foot above its path, which is 0 at `progress` 0 and 1. */
const getSwingHeight = (progress: number) => 8 * Math.sin(Math.PI * progress);

export const LUNGE_DEMOS: DemosBySlug = {
  'bulgarian-split-squat': {
    view: VIEW,
    stillPhase: 0.9,
    getPose: (phase) =>
      poseSplitStance(
        { pelvis: lerpPoints([0, 89.5, -24], [0, 49, -33], phase), pitch: lerp(10, 20, phase) },
        { ankle: [FOOT_X, BENCH_HEIGHT + 4.5, -84], footPitch: 150 },
      ),
    createEquipment: ({ skeleton }) => [
      ...createHeldDumbbells(skeleton.sides),
      ...createTransverseBench([0, BENCH_HEIGHT, -88]),
    ],
  },
  'reverse-lunge': {
    view: VIEW,
    stillPhase: 1,
    getPose(phase) {
      const swing = smoothstep(phase, 0, 0.7);
      return poseSplitStance(
        { pelvis: [0, lerp(93.6, 52, phase ** 1.6), lerp(2, -33, phase)], pitch: 14 * phase },
        plantFoot([FOOT_X, getSwingHeight(swing), lerp(11.5, -80, swing)], {
          heelLift: 65 * phase,
          footYaw: 0,
        }),
      );
    },
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
  'step-up': {
    view: VIEW,
    stillPhase: 0.1,
    getPose(phase) {
      const pelvisY = lerp(92, BOX_HEIGHT + 93.6, smoothstep(phase, 0, 1));
      // The right foot rises above the box before it swings forward.
      const rise = smoothstep(phase, 0, 0.75);
      const swing = smoothstep(phase, 0.5, 1);
      return poseSplitStance(
        { pelvis: [0, pelvisY, lerp(-30, 2, phase ** 0.8)], pitch: lerp(20, 0, swing) },
        {
          ankle: [FOOT_X, 9 + BOX_HEIGHT * rise + getSwingHeight(swing), lerp(-38, 0, swing)],
          footPitch: 35 * (rise - swing),
        },
        BOX_HEIGHT,
      );
    },
    createEquipment: ({ skeleton }) => [
      ...createHeldDumbbells(skeleton.sides),
      createPlyoBox([0, BOX_HEIGHT, 9], 27, 20),
    ],
  },
};

import type { DemosBySlug } from '../../Demo';
import { createBarbell, createDumbbell } from '../../equipment/freeWeights';
import { createSmithMachine } from '../../equipment/stations';
import type { LegPose, TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import { createFrame, lerp, offsetFrame, ORIGIN, transformPoint, type Point } from '../../math';
import { BACK_RACK_GRIP, poseBackRack, poseOpenHandArm } from './armPoses';

const MIDFOOT_Z = 4;
/** The centres of the loads, in chest coordinates. */
const FRONT_RACK_CENTER: Point = [0, 58, 7];
const GOBLET_CENTER: Point = [0, 42, 21];

type Range = [top: number, bottom: number];
/** `loadPoint` is in chest coordinates; `loadZ` is its world z. */
type SquatOptions = { loadPoint: Point; loadZ: Range; pitch: Range; pelvisY: Range };

function poseSquat(phase: number, options: SquatOptions): TorsoPose & LegPose {
  const pitch = lerp(...options.pitch, phase ** 0.75);
  const [, , loadOffsetZ] = transformPoint(createFrame(ORIGIN, pitch), options.loadPoint);
  return {
    pelvis: [
      0,
      lerp(...options.pelvisY, phase ** 1.2),
      lerp(...options.loadZ, phase) - loadOffsetZ,
    ],
    pitch,
    neckFlexion: -pitch * 0.45,
    ankle: [20, 9, 0],
    footYaw: 24,
  };
}

export const SQUAT_DEMOS: DemosBySlug = {
  'back-squat': {
    view: { azimuth: 36, elevation: 12 },
    stillPhase: 0.8,
    getPose(phase) {
      const body = poseSquat(phase, {
        loadPoint: BACK_RACK_GRIP,
        loadZ: [1, MIDFOOT_Z],
        pitch: [10, 39],
        pelvisY: [93, 43],
      });
      return { ...body, ...poseBackRack(body, [0.2, -1, -0.3 - phase * 0.6]) };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip),
  },
  'front-squat': {
    view: { azimuth: 46, elevation: 6 },
    stillPhase: 0.8,
    getPose(phase) {
      const body = poseSquat(phase, {
        loadPoint: FRONT_RACK_CENTER,
        loadZ: [MIDFOOT_Z, MIDFOOT_Z],
        pitch: [-1, 18],
        pelvisY: [93, 41],
      });
      const arm = poseOpenHandArm(body, {
        grip: [26.5, 57.3, 8.2],
        elbowPole: [0, lerp(0.07, 0.4, phase), 1],
        palmNormal: [0, 1, -0.6],
        fingerAxis: [0, -0.6, -1],
      });
      return { ...body, ...arm, shoulderOffset: [0, 0, 6.5] };
    },
    createEquipment: ({ pose }) => createBarbell(getChestPoint(pose, FRONT_RACK_CENTER)),
  },
  'smith-squat': {
    view: { azimuth: 30, elevation: 10 },
    stillPhase: 0.8,
    getPose(phase) {
      const body = poseSquat(phase, {
        loadPoint: BACK_RACK_GRIP,
        loadZ: [-13, -13],
        pitch: [7, 28],
        pelvisY: [92.6, 48],
      });
      return { ...body, ...poseBackRack(body, [0.2, -1, -0.3 - phase * 0.4]) };
    },
    createEquipment: ({ pose }) => createSmithMachine(pose.grip),
  },
  'goblet-squat': {
    view: { azimuth: 36, elevation: 12 },
    stillPhase: 0.8,
    getPose(phase) {
      const body = poseSquat(phase, {
        loadPoint: GOBLET_CENTER,
        loadZ: [21, 19],
        pitch: [0, 27],
        pelvisY: [93, 38],
      });
      const arm = poseOpenHandArm(body, {
        grip: [6, 48, 21.5],
        elbowPole: [-0.05, -1, 0.3],
        palmNormal: [-1, 0.55, 0],
        fingerAxis: [0.55, 1, 0],
      });
      return { ...body, ...arm, shoulderOffset: [0, 0, 3] };
    },
    createEquipment: ({ skeleton }) =>
      createDumbbell(
        offsetFrame(offsetFrame(skeleton.chest, GOBLET_CENTER, 90), ORIGIN, 0, 90),
        7.5,
      ),
  },
};

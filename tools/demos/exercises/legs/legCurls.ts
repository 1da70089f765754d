import type { DemosBySlug } from '../../Demo';
import { createBench } from '../../equipment/benches';
import {
  BASE_HEIGHT,
  createAxle,
  createBase,
  createBeams,
  createFloorRail,
  createPost,
} from '../../equipment/frames';
import { createFixedHandles, createLever, createWeightStack } from '../../equipment/machines';
import { createPad, createRollers, PAD_THICKNESS } from '../../equipment/pads';
import { THIGH_LENGTH } from '../../figure/dimensions';
import type { TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import { STEEL } from '../../materials';
import {
  createFrame,
  getDirection,
  lerp,
  movePoint,
  replaceX,
  transformPoint,
  type Point,
} from '../../math';
import { poseOpenHandArm } from './armPoses';
import {
  createKneeLever,
  createSeatedStation,
  getKneePivot,
  poseSeatedShins,
} from './seatedMachines';

/** The midpoint of the knee joints of a figure that kneels on a pad on the floor. */
const KNEELING_PIVOT: Point = [0, PAD_THICKNESS + 5, 0];

export const LEG_CURL_DEMOS: DemosBySlug = {
  'lying-leg-curl': {
    view: { azimuth: 62, elevation: 30 },
    stillPhase: 0.6,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: [0, 76, 0],
        pitch: 102,
        spineFlexion: -6,
        neckFlexion: -14,
      };
      const shinAngle = lerp(-87, -198, phase);
      return {
        ...torso,
        ...poseLeg(torso, { thigh: getDirection(-80, 1), shin: getDirection(shinAngle, 1) }),
        footPitch: 8 - shinAngle,
        footYaw: 0,
        grip: [23, 40, 76],
        thumbAxis: [0, 1, 0.2],
        elbowPole: [0.4, -0.6, -1],
      };
    },
    createEquipment({ skeleton, phase }) {
      const pivot = getKneePivot(skeleton);
      const roller = transformPoint(skeleton.left.shin, [0, -34, -8.6]);
      const thighPad = createFrame([0, 64.5, -17], -10);
      return [
        ...createBench(createFrame([0, 59.5, 28], 12), 29),
        createPad(thighPad, 19, 19),
        ...createPost(transformPoint(thighPad, [0, -PAD_THICKNESS, 0]), 4),
        ...createFloorRail(pivot[2], 44),
        ...createBase(pivot[2], 25),
        ...createBeams([pivot, [pivot[0], BASE_HEIGHT, pivot[2]]]),
        ...createFixedHandles(skeleton.sides, [0, 30, 45]),
        ...createLever(pivot, roller),
        ...createRollers(roller),
        createAxle(pivot, [-46, -25], 2, STEEL),
        ...createWeightStack(createFrame([-46, 0, pivot[2] + 20], 0, 90), 92, 30 * phase),
      ];
    },
  },
  'seated-leg-curl': {
    view: { azimuth: 72, elevation: 3 },
    stillPhase: 0.4,
    getPose: (phase) => poseSeatedShins(lerp(82, -18, phase), 3 * (1 - phase)),
    createEquipment({ skeleton, phase }) {
      const pivot = getKneePivot(skeleton);
      const thighPad = transformPoint(skeleton.left.thigh, [0, -34, 11.8]);
      return [
        ...createSeatedStation(skeleton, phase, 16),
        ...createKneeLever(skeleton, [0, -34, -8.6]),
        ...createBeams([pivot, replaceX(thighPad, pivot[0])], 1.8),
        ...createRollers(thighPad),
      ];
    },
  },
  'nordic-curl': {
    view: { azimuth: 96, elevation: 18 },
    stillPhase: 0.55,
    getPose(phase) {
      const pitch = 72 * phase;
      const thigh = getDirection(-pitch);
      const torso: TorsoPose = { pelvis: movePoint(KNEELING_PIVOT, thigh, -THIGH_LENGTH), pitch };
      // The palms are parallel to the floor at phase 1.
      const palmAngle = 90 - 18 * phase;
      return {
        ...torso,
        ...poseLeg(torso, { thigh, shin: getDirection(-98) }),
        footPitch: 106,
        footYaw: 0,
        ...poseOpenHandArm(torso, {
          grip: [24, 40, lerp(26, 38.9, phase)],
          elbowPole: [0.4, -1, -0.3],
          palmNormal: getDirection(palmAngle),
          fingerAxis: getDirection(palmAngle + 90),
        }),
      };
    },
    createEquipment({ skeleton }) {
      const roller = transformPoint(skeleton.left.shin, [0, -35, -8.4]);
      return [
        createPad(createFrame([0, PAD_THICKNESS, -8]), 24, 22),
        ...createPost(roller, 26),
        ...createRollers(roller),
      ];
    },
  },
};

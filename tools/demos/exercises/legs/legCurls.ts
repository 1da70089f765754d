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
import type { TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import { STEEL } from '../../materials';
import { createFrame, getDirection, getOrigin, lerp, replaceX, transformPoint } from '../../math';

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
      const { shin } = skeleton.left;
      const pivot = replaceX(getOrigin(shin), -25);
      const roller = transformPoint(shin, [0, -34, -8.6]);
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
};

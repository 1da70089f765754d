import type { DemosBySlug } from '../../Demo';
import { createFloorRail, createTubes } from '../../equipment/frames';
import {
  createHandle,
  createLever,
  createWeightStack,
  getHandlePoint,
} from '../../equipment/machines';
import { createPad } from '../../equipment/pads';
import { createPlyoBox } from '../../equipment/stations';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint, plantFoot } from '../../figure/posing';
import { mirrorShapes } from '../../geometry/primitives';
import { createFrame, lerp, lerpPoints, offsetFrame, type Point } from '../../math';

const STEP_HEIGHT = 12;
const TOWER_Z = 74;
const LEVER_PIVOT: Point = [14.5, 168, TOWER_Z];

export const CALF_RAISE_DEMOS: DemosBySlug = {
  'standing-calf-raise': {
    view: { azimuth: 116, elevation: 8 },
    stillPhase: 1,
    getPose(phase) {
      const foot = plantFoot([11, STEP_HEIGHT, 12], { heelLift: lerp(-18, 38, phase), footYaw: 4 });
      const torso: TorsoPose = { pelvis: [0, foot.ankle[1] + 84.7, 4], pitch: 2 };
      return {
        ...torso,
        ...foot,
        grip: getChestPoint(torso, [22, 50, 30]),
        thumbAxis: [0, 1, -0.5],
        elbowPole: [0.3, -1, 0],
      };
    },
    createEquipment({ pose, skeleton, phase }) {
      const leverEnd = getChestPoint(pose, [LEVER_PIVOT[0], 62, -4]);
      const handleMount = lerpPoints(leverEnd, LEVER_PIVOT, 0.4);
      return [
        createPlyoBox([0, STEP_HEIGHT, 20], 26, 10),
        ...createFloorRail(30, TOWER_Z),
        ...createWeightStack(createFrame([0, 0, TOWER_Z]), LEVER_PIVOT[1], 12 * phase),
        ...mirrorShapes([
          ...createLever(LEVER_PIVOT, leverEnd),
          createPad(offsetFrame(skeleton.chest, [LEVER_PIVOT[0], 61, -1]), 5.5, 11),
          createHandle(skeleton.left),
          ...createTubes([getHandlePoint(skeleton.left, 7), handleMount]),
        ]),
      ];
    },
  },
};

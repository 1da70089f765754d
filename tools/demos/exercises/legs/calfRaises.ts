import type { DemosBySlug } from '../../Demo';
import { createSeat } from '../../equipment/benches';
import { createStraightBar } from '../../equipment/cableAttachments';
import { createBeams, createFloorRail, createTubes } from '../../equipment/frames';
import { createLoadedSleeve } from '../../equipment/freeWeights';
import {
  createHandle,
  createLever,
  createWeightStack,
  getHandlePoint,
} from '../../equipment/machines';
import { createPad, createRollers } from '../../equipment/pads';
import { createPlyoBox } from '../../equipment/stations';
import { solveLeg } from '../../figure/limbs';
import type { FootPose, TorsoPose } from '../../figure/Pose';
import { getChestPoint, plantFoot } from '../../figure/posing';
import { mirrorShapes } from '../../geometry/primitives';
import {
  addPoints,
  createFrame,
  getOrigin,
  lerp,
  lerpPoints,
  movePoint,
  offsetFrame,
  replaceX,
  subtractPoints,
  transformPoint,
  type Point,
} from '../../math';

const STEP_HEIGHT = 12;
const TOWER_Z = 74;
const STANDING_LEVER_PIVOT: Point = [14.5, 168, TOWER_Z];
const SEATED_PELVIS: Point = [0, 61, -40];
const SEATED_LEVER_PIVOT = addPoints(SEATED_PELVIS, [0, -23, 6]);
/** The axis of the pads on the lower thighs, in thigh coordinates. */
const THIGH_PAD: Point = [0, -34, 11.8];

const createStep = () => createPlyoBox([0, STEP_HEIGHT, 20], 26, 10);

function poseFootOnStep(phase: number): FootPose {
  return plantFoot([11, STEP_HEIGHT, 12], { heelLift: lerp(-18, 38, phase), footYaw: 4 });
}

export const CALF_RAISE_DEMOS: DemosBySlug = {
  'standing-calf-raise': {
    view: { azimuth: 116, elevation: 8 },
    stillPhase: 1,
    getPose(phase) {
      const foot = poseFootOnStep(phase);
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
      const leverEnd = getChestPoint(pose, [STANDING_LEVER_PIVOT[0], 62, -4]);
      const handleMount = lerpPoints(leverEnd, STANDING_LEVER_PIVOT, 0.4);
      return [
        createStep(),
        ...createFloorRail(30, TOWER_Z),
        ...createWeightStack(createFrame([0, 0, TOWER_Z]), STANDING_LEVER_PIVOT[1], 12 * phase),
        ...mirrorShapes([
          ...createLever(STANDING_LEVER_PIVOT, leverEnd),
          createPad(offsetFrame(skeleton.chest, [STANDING_LEVER_PIVOT[0], 61, -1]), 5.5, 11),
          createHandle(skeleton.left),
          ...createTubes([getHandlePoint(skeleton.left, 7), handleMount]),
        ]),
      ];
    },
  },
  'seated-calf-raise': {
    view: { azimuth: 102, elevation: 10 },
    stillPhase: 1,
    getPose(phase) {
      const foot = poseFootOnStep(phase);
      const { thigh } = solveLeg(createFrame(SEATED_PELVIS), foot);
      return {
        pelvis: SEATED_PELVIS,
        pitch: 3,
        ...foot,
        grip: addPoints(transformPoint(thigh, THIGH_PAD), [4, 12, 4]),
        elbowPole: [0.4, -1, -0.6],
      };
    },
    createEquipment({ pose, skeleton }) {
      const { thigh, shin } = skeleton.left;
      const pad = replaceX(transformPoint(thigh, THIGH_PAD), 0);
      // The lever stays parallel to the thighs.
      const leverAxis = replaceX(subtractPoints(getOrigin(shin), getOrigin(thigh)), 0);
      const getLeverPoint = (distance: number) =>
        movePoint(SEATED_LEVER_PIVOT, leverAxis, distance);
      const leverEnd = getLeverPoint(76);
      const handlebar = createStraightBar(pose.grip, 21);
      return [
        createStep(),
        ...createSeat(SEATED_PELVIS),
        ...createFloorRail(SEATED_LEVER_PIVOT[2], 12),
        ...createLever(SEATED_LEVER_PIVOT, leverEnd),
        ...createBeams([getLeverPoint(28), pad, handlebar.anchor], 1.6),
        ...createRollers(pad),
        ...handlebar.shapes,
        ...mirrorShapes(createLoadedSleeve(replaceX(leverEnd, 1.8), 14)),
      ];
    },
  },
};

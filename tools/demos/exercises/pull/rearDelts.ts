import type { DemosBySlug } from '../../Demo';
import { createRope } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createBeams, createFloorRail, createTubes } from '../../equipment/frames';
import { createHeldDumbbells } from '../../equipment/freeWeights';
import { createHandle, createWeightStack, getHandlePoint } from '../../equipment/machines';
import type { Pose, TorsoPose } from '../../figure/Pose';
import { getLockoutGrip, poseArm, STANDING } from '../../figure/posing';
import type { Side } from '../../figure/skeleton';
import { createCylinder, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER } from '../../materials';
import {
  addPoints,
  createFrame,
  getDirection,
  lerp,
  lerpPoints,
  replaceX,
  transformPoint,
  type Point,
} from '../../math';
import { createSeatWithChestPad, SEATED_AT_CHEST_PAD } from './chestSupport';

const FACE_PULL_PULLEY: Point = [0, 160, 108];
/** The hub of the left lever, directly above the shoulder. */
const PEC_DECK_PIVOT: Point = [19, 152, 4.5];

/** Creates overhead levers whose handles are in the fist of `side` and in its reflection. */
function createPecDeck(side: Side, lift: number): Shape[] {
  const towerZ = 82;
  const [, pivotY] = PEC_DECK_PIVOT;
  const [handleX, , handleZ] = getHandlePoint(side);
  const leverEnd: Point = [handleX, pivotY, handleZ];
  const mount = addPoints(PEC_DECK_PIVOT, [0, 6, 0]);
  const [, height] = mount;
  return [
    ...createSeatWithChestPad(),
    ...createFloorRail(3, towerZ),
    ...createWeightStack(createFrame([0, 0, towerZ]), height, lift),
    ...mirrorShapes([
      ...createBeams([replaceX(mount, 0), mount, [20, height, towerZ]]),
      createCylinder(addPoints(PEC_DECK_PIVOT, [0, -3, 0]), mount, 4.5, RUBBER),
      ...createBeams([PEC_DECK_PIVOT, leverEnd], 1.8),
      ...createTubes([leverEnd, getHandlePoint(side)]),
      createHandle(side),
    ]),
  ];
}

export const REAR_DELT_DEMOS: DemosBySlug = {
  'face-pull': {
    view: { azimuth: 132, elevation: 14 },
    stillPhase: 0.9,
    stillMinY: 80,
    getPose(phase) {
      const pose: Pose = {
        ...STANDING,
        pelvis: [0, 93, 0],
        pitch: -3,
        shoulderOffset: [0, 0, lerp(2.5, -2.5, phase)],
        grip: [8, 156, 30],
        elbowPole: [1, lerp(0, -0.35, phase), -0.4 * phase],
        thumbAxis: lerpPoints([-0.5, 0.8, -0.35], [-0.25, 0.25, -1], phase),
      };
      const [x, y, z] = getLockoutGrip(pose, [0, 0, 1]);
      return { ...pose, grip: [lerp(x, 26, phase ** 1.3), lerp(y, 169, phase), lerp(z, 1, phase)] };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: FACE_PULL_PULLEY,
        attachment: createRope(skeleton, FACE_PULL_PULLEY, 'thumb'),
        lift: 66 * phase,
        height: 184,
      }),
  },
  'rear-delt-fly': {
    view: { azimuth: 52, elevation: 32 },
    stillPhase: 0.9,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: [0, 86, -20],
        pitch: 74,
        spineFlexion: -6,
        neckFlexion: -4,
      };
      const abduction = lerp(6, 90, phase);
      return {
        ...torso,
        ...poseArm(torso, {
          upperArm: getDirection(0, abduction),
          forearm: getDirection(4, abduction - 16),
          thumb: [0, 0, 1],
          shoulderOffset: [0, 0, lerp(2, -1.5, phase)],
        }),
        ankle: [14, 9, 0],
      };
    },
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides, 5.5),
  },
  'reverse-pec-deck': {
    view: { azimuth: 146, elevation: 14 },
    stillPhase: 0.8,
    getPose(phase) {
      const lever = createFrame(PEC_DECK_PIVOT, 0, lerp(-6, 88, phase));
      return {
        ...SEATED_AT_CHEST_PAD,
        grip: transformPoint(lever, [0, -48, 61.6]),
        thumbAxis: [0, 1, 0],
        elbowPole: [1 - phase, -0.1, -phase],
      };
    },
    createEquipment: ({ skeleton, phase }) => createPecDeck(skeleton.left, 36 * phase),
  },
};

import type { DemosBySlug } from '../../Demo';
import { createCableTower } from '../../equipment/cableTower';
import {
  createAxle,
  createBeams,
  createFloorRail,
  createPost,
  createTubes,
} from '../../equipment/frames';
import { createLoadedSleeve } from '../../equipment/freeWeights';
import { createHandle, createLever, getHandlePoint } from '../../equipment/machines';
import { mirrorShapes, transformShapes } from '../../geometry/primitives';
import { STEEL } from '../../materials';
import {
  createFrame,
  getDirection,
  lerp,
  movePoint,
  offsetFrame,
  ORIGIN,
  replaceX,
  transformPoint,
  type Point,
} from '../../math';
import { createSeatWithChestPad, SEATED_AT_CHEST_PAD } from './chestSupport';

const T_BAR_PIVOT: Point = [0, 10, -107];
/** The left grip and the start of the sleeve, in the coordinates of the T-bar. */
const T_BAR_GRIP: Point = [21, 18, 138.3];
const T_BAR_SLEEVE: Point = [0, 0, 158];
const ROW_PIVOT: Point = [26, 10, 66];

const getTBarFrame = (phase: number) => createFrame(T_BAR_PIVOT, -lerp(8.4, 25.6, phase));
const getRowLeverAngle = (phase: number) => lerp(177.5, 214, phase);

export const MACHINE_ROW_DEMOS: DemosBySlug = {
  't-bar-row': {
    view: { azimuth: 80, elevation: 22 },
    stillPhase: 0.6,
    getPose: (phase) => ({
      pelvis: [0, 82, -22],
      pitch: 56,
      spineFlexion: -6,
      neckFlexion: -6,
      shoulderOffset: [0, 0, lerp(2, -2.5, phase)],
      grip: transformPoint(getTBarFrame(phase), T_BAR_GRIP),
      elbowPole: [0.5, 0.6, -1],
      ankle: [21, 9, -4],
    }),
    createEquipment({ pose, skeleton, phase }) {
      const frame = getTBarFrame(phase);
      const [, , gripZ] = T_BAR_GRIP;
      return [
        ...createPost(T_BAR_PIVOT),
        ...createLever(T_BAR_PIVOT, transformPoint(frame, T_BAR_SLEEVE)),
        ...createTubes([transformPoint(frame, [0, 0, gripZ]), replaceX(pose.grip, 0)], 1.8),
        createAxle(pose.grip, [-28, 28], 1.4, STEEL),
        ...skeleton.sides.map(createHandle),
        ...transformShapes(
          offsetFrame(frame, T_BAR_SLEEVE, 0, -90),
          createLoadedSleeve(ORIGIN, 16),
        ),
      ];
    },
  },
  'machine-row': {
    view: { azimuth: 126, elevation: 16 },
    stillPhase: 0.8,
    getPose: (phase) => ({
      ...SEATED_AT_CHEST_PAD,
      shoulderOffset: [0, 0, lerp(3, -3, phase)],
      grip: movePoint(ROW_PIVOT, getDirection(getRowLeverAngle(phase)), 86),
      thumbAxis: getDirection(getRowLeverAngle(phase) - 18),
      elbowPole: [0.25, -0.7, -0.6],
    }),
    createEquipment({ skeleton, phase }) {
      const crankPivot = replaceX(ROW_PIVOT, 0);
      const crankEnd = movePoint(crankPivot, getDirection(getRowLeverAngle(phase)), 36);
      return [
        ...createSeatWithChestPad(),
        ...createFloorRail(3, 102),
        ...createPost(ROW_PIVOT, 30),
        createAxle(ROW_PIVOT, [-26, 26], 2, STEEL),
        ...mirrorShapes(createLever(ROW_PIVOT, getHandlePoint(skeleton.left, -9))),
        ...skeleton.sides.map(createHandle),
        ...createCableTower({
          pulley: [0, 50, 84],
          attachment: { anchor: crankEnd, shapes: createBeams([crankPivot, crankEnd], 1.8) },
          lift: 22 * phase,
          boomLength: 18,
          height: 130,
        }),
      ];
    },
  },
};

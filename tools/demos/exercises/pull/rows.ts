import type { DemosBySlug } from '../../Demo';
import { BENCH_HEIGHT, createBench } from '../../equipment/benches';
import { createVHandle } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import {
  BASE_HEIGHT,
  createAxle,
  createBase,
  createBeams,
  createFloorRail,
  createPost,
} from '../../equipment/frames';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import { getFootplateFrame } from '../../equipment/machines';
import { createPad, PAD_THICKNESS } from '../../equipment/pads';
import { createPullUpBar } from '../../equipment/stations';
import type { Pose } from '../../figure/Pose';
import { getChestPoint, getLockoutGrip, plantFoot } from '../../figure/posing';
import { createBox, mirrorShapes, transformShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { PAINT, RUBBER } from '../../materials';
import {
  createFrame,
  lerp,
  lerpPoints,
  offsetFrame,
  ORIGIN,
  replaceX,
  transformPoint,
  type Point,
} from '../../math';

const ROW_PULLEY: Point = [0, 66, 104];
const BENCH_INCLINE = 36;

/** Creates an inclined pad under the chest of a prone figure whose hip joints are at `pelvis`. */
function createProneBench(pelvis: Point): Shape[] {
  const pad = offsetFrame(createFrame(pelvis, -BENCH_INCLINE), [0, -11, 24]);
  const railTop = transformPoint(pad, [0, -PAD_THICKNESS - 2.4, 18]);
  const railBottom = transformPoint(pad, [0, -PAD_THICKNESS - 2.4, -20]);
  const rearZ = -4;
  const frontZ = 68;
  return [
    createPad(pad, 14, 28),
    ...createBeams([
      [0, BASE_HEIGHT + 1, rearZ],
      railBottom,
      railTop,
      [0, BASE_HEIGHT + 1, frontZ],
    ]),
    ...createFloorRail(rearZ, frontZ),
    ...createBase(rearZ),
    ...createBase(frontZ),
  ];
}

export const ROW_DEMOS: DemosBySlug = {
  'barbell-row': {
    view: { azimuth: 128, elevation: 24 },
    stillPhase: 0.8,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, 86, -20],
        pitch: 64,
        spineFlexion: -6,
        neckFlexion: -10,
        shoulderOffset: [0, 0, lerp(2, -2.5, phase)],
        grip: [29, 70, 18],
        elbowPole: [0.3, 0.7, -1],
        ankle: [15, 9, 0],
      };
      const lowerRibs = getChestPoint(pose, [29, 27, 13.5]);
      return { ...pose, grip: lerpPoints(getLockoutGrip(pose, [0, -1, 0]), lowerRibs, phase) };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip, 18),
  },
  'seated-cable-row': {
    view: { azimuth: 134, elevation: 16 },
    stillPhase: 0.8,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, BENCH_HEIGHT + 9.5, 0],
        pitch: lerp(9, -2, phase),
        spineFlexion: lerp(-2, -7, phase),
        neckFlexion: 4 * phase,
        shoulderOffset: [0, 0, lerp(3, -3, phase)],
        grip: [8.5, 75, 17],
        thumbAxis: [0, 1, 0],
        elbowPole: [0.6, -0.7, -0.6],
        ankle: [14, 32, 78],
        kneePole: [0.1, 1, 0],
        footPitch: -58,
        footYaw: 5,
      };
      return { ...pose, grip: lerpPoints(getLockoutGrip(pose, [0, 0.05, 1]), pose.grip, phase) };
    },
    createEquipment({ pose, skeleton, phase }) {
      const footplate = getFootplateFrame(pose);
      return [
        ...createBench(createFrame([0, BENCH_HEIGHT, -4]), 30),
        ...mirrorShapes([createBox(offsetFrame(footplate, [14, 0, 0]), [10, 1.2, 17], RUBBER)]),
        createAxle(transformPoint(footplate, [0, -3, 0]), [-20, 20], 2, PAINT),
        ...createPost(transformPoint(footplate, [0, -3, 0])),
        ...createFloorRail(-20, 124),
        ...createCableTower({
          pulley: ROW_PULLEY,
          attachment: createVHandle(skeleton, ROW_PULLEY),
          lift: 48 * phase,
          height: 140,
        }),
      ];
    },
  },
  'one-arm-dumbbell-row': {
    view: { azimuth: 104, elevation: 24 },
    stillPhase: 0.9,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, 91, -22],
        pitch: 82.5,
        spineFlexion: -5,
        shoulderOffset: [0, 0, lerp(2.5, -2.5, phase)],
        grip: [24, 85, 0],
        thumbAxis: [0, 0, 1],
        elbowPole: [0.15, 0.6, -1],
        ankle: [24, 9, -28],
        right: {
          shoulderOffset: ORIGIN,
          grip: [15, BENCH_HEIGHT, 33],
          openHand: { palmNormal: [0, -1, 0], fingerAxis: [0, 0, 1] },
          ankle: [12, BENCH_HEIGHT + 9, -59],
          kneePole: [0.05, -1, 1],
          footPitch: 125,
          footYaw: 0,
        },
      };
      const bottom = getLockoutGrip({ ...pose, grip: [22, 70, 24] }, [0, -1, 0]);
      return { ...pose, grip: lerpPoints(bottom, pose.grip, phase) };
    },
    createEquipment: ({ skeleton }) => [
      ...transformShapes(createFrame([-13, 0, 0]), createBench(createFrame([0, BENCH_HEIGHT, 3]))),
      ...createHeldDumbbells([skeleton.left], 8),
    ],
  },
  'chest-supported-row': {
    view: { azimuth: 108, elevation: 22 },
    stillPhase: 0.85,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, 76, 0],
        pitch: 90 - BENCH_INCLINE,
        shoulderOffset: [0, 0, lerp(2.5, -2.5, phase)],
        grip: [27, 76, 15],
        thumbAxis: [0, 0, 1],
        elbowPole: [0.2, 0.6, -1],
        ...plantFoot([18, 0, -48], { heelLift: 40 }),
        kneePole: [0.1, -1, 1],
      };
      const bottom = getLockoutGrip({ ...pose, grip: [25, 70, 38] }, [0, -1, 0]);
      return { ...pose, grip: lerpPoints(bottom, pose.grip, phase) };
    },
    createEquipment: ({ pose, skeleton }) => [
      ...createProneBench(pose.pelvis),
      ...createHeldDumbbells(skeleton.sides, 7.5),
    ],
  },
  'inverted-row': {
    view: { azimuth: 136, elevation: 5 },
    stillPhase: 0.8,
    getPose(phase) {
      const pitch = lerp(-72.8, -52, phase);
      // The ankle rises as the foot rolls on its heel.
      const ankle: Point = [10, lerp(7.6, 9, phase), 0];
      return {
        pelvis: transformPoint(createFrame(replaceX(ankle, 0), pitch), [0, 84.8, 0]),
        pitch,
        shoulderOffset: [0, 0, lerp(2, -2.5, phase)],
        grip: [30, 96, -87],
        elbowPole: [0.6, -0.6, 0.6],
        ankle,
        kneePole: [0, 1, 0.5],
        footPitch: pitch + 10,
        footYaw: 4,
      };
    },
    createEquipment: ({ pose }) => createPullUpBar(pose.grip),
  },
};

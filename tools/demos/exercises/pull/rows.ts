import type { DemosBySlug } from '../../Demo';
import { BENCH_HEIGHT, createBench } from '../../equipment/benches';
import { createVHandle } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createAxle, createFloorRail, createPost } from '../../equipment/frames';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import { getFootplateFrame } from '../../equipment/machines';
import type { Pose } from '../../figure/Pose';
import { getChestPoint, getLockoutGrip } from '../../figure/posing';
import { createBox, mirrorShapes, transformShapes } from '../../geometry/primitives';
import { PAINT, RUBBER } from '../../materials';
import {
  createFrame,
  lerp,
  lerpPoints,
  offsetFrame,
  ORIGIN,
  transformPoint,
  type Point,
} from '../../math';

const ROW_PULLEY: Point = [0, 66, 104];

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
};

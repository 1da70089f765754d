import type { DemosBySlug } from '../../Demo';
import { createSeat } from '../../equipment/benches';
import {
  BASE_HEIGHT,
  createAxle,
  createBeams,
  createFloorRail,
  createPost,
} from '../../equipment/frames';
import { createHandle, createLever, createWeightStack } from '../../equipment/machines';
import { createPad, PAD_THICKNESS } from '../../equipment/pads';
import { ELBOW_TO_GRIP_LENGTH, SHOULDER, UPPER_ARM_LENGTH } from '../../figure/dimensions';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import { STEEL } from '../../materials';
import {
  createFrame,
  getDirection,
  lerp,
  movePoint,
  offsetFrame,
  replaceX,
  transformPoint,
} from '../../math';

const TORSO: TorsoPose = { pelvis: [0, 55, 0], pitch: 12, neckFlexion: -4 };
const UPPER_ARM_ANGLE = 52;
const ELBOW = movePoint(
  getChestPoint(TORSO, SHOULDER),
  getDirection(UPPER_ARM_ANGLE),
  UPPER_ARM_LENGTH,
);
const LEVER_X = -34;
const STACK_X = -48;

export const PREACHER_CURL_DEMOS: DemosBySlug = {
  'preacher-curl': {
    view: { azimuth: 62, elevation: 20 },
    stillPhase: 0.45,
    getPose: (phase) => ({
      ...TORSO,
      grip: movePoint(ELBOW, getDirection(lerp(64, 172, phase)), ELBOW_TO_GRIP_LENGTH),
      thumbAxis: [1, 0, 0],
      elbowPole: [0, -1, 0],
      ankle: [20, 9, 42],
      kneePole: [0.2, 1, 1],
    }),
    createEquipment({ pose, skeleton, phase }) {
      const pad = offsetFrame(createFrame(replaceX(ELBOW, 0), 90 - UPPER_ARM_ANGLE), [0, -3.8, -4]);
      const padMount = transformPoint(pad, [0, -PAD_THICKNESS - 1, 2]);
      const pivot = replaceX(ELBOW, LEVER_X);
      const [, pivotY, pivotZ] = pivot;
      const [, , postZ] = padMount;
      return [
        ...createSeat(TORSO.pelvis, 18),
        createPad(pad, 29, 11),
        ...createPost(padMount, 4),
        ...createFloorRail(3, postZ),
        ...createBeams(
          [-20, 20].map((offsetZ) => [STACK_X + 4, pivotY, pivotZ + offsetZ]),
          2,
        ),
        createAxle(pivot, [STACK_X + 4, LEVER_X], 2, STEEL),
        ...createBeams([0, STACK_X].map((x) => [x, BASE_HEIGHT, postZ])),
        ...createLever(pivot, pose.grip),
        createAxle(pose.grip, [LEVER_X, 26], 1.4, STEEL),
        ...skeleton.sides.map(createHandle),
        ...createWeightStack(createFrame([STACK_X, 0, pivotZ], 0, 90), 124, 26 * phase),
      ];
    },
  },
};

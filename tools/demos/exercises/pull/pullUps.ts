import type { DemosBySlug } from '../../Demo';
import { BASE_HEIGHT, createAxle, createBeams } from '../../equipment/frames';
import { createWeightStack } from '../../equipment/machines';
import { createPad, PAD_THICKNESS } from '../../equipment/pads';
import { createPullUpBar } from '../../equipment/stations';
import { SHIN_LENGTH } from '../../figure/dimensions';
import type { Pose } from '../../figure/Pose';
import { createBox, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER } from '../../materials';
import { addPoints, createFrame, getOrigin, lerp, replaceX, type Point } from '../../math';

const BAR_HEIGHT = 211;
const BAR_GRIP: Point = [34, BAR_HEIGHT, 0];

/** The pelvis rises from `startY`, under the bar, to `endY` and `endZ`. */
function getPullUpPose(phase: number, { startY = 96.4, endY = 153, endZ = -5 } = {}): Pose {
  const lean = Math.sin((phase * Math.PI) / 2);
  const pelvis: Point = [0, lerp(startY, endY, phase), endZ * lean];
  return {
    pelvis,
    pitch: -10 * lean,
    spineFlexion: -6 * phase,
    neckFlexion: -4 * phase,
    grip: BAR_GRIP,
    elbowPole: [0.8, -1, 0.35],
    ankle: addPoints(pelvis, [7, -68, -28]),
    footPitch: 75,
    footYaw: 4,
  };
}

/** Creates handles, steps and a knee pad whose carriage slides on the uprights of the stack. */
function createAssistMachine(padHeight: number, lift: number): Shape[] {
  const towerZ = 52;
  const carriageY = padHeight - PAD_THICKNESS - 2;
  return [
    ...createWeightStack(createFrame([0, 0, towerZ]), BAR_HEIGHT, lift),
    createPad(createFrame([0, padHeight, -9]), 22, 21),
    ...mirrorShapes([
      ...createBeams(
        [
          [20, carriageY, -22],
          [20, carriageY, towerZ],
        ],
        2,
      ),
      createBox(createFrame([20, carriageY, towerZ]), [4, 8, 4], RUBBER),
      ...createBeams([
        [20, BAR_HEIGHT, towerZ],
        [46, BAR_HEIGHT, towerZ],
        [46, BAR_HEIGHT, 0],
      ]),
      createAxle(BAR_GRIP, [24, 46], 1.6, RUBBER),
      ...createBeams([
        [20, BASE_HEIGHT, towerZ],
        [36, BASE_HEIGHT, towerZ],
        [36, BASE_HEIGHT, -34],
      ]),
      ...createBeams([
        [36, BASE_HEIGHT, -10],
        [36, 30, -10],
      ]),
      createBox(createFrame([36, 33, -10]), [9, 1.5, 15], RUBBER),
    ]),
  ];
}

export const PULL_UP_DEMOS: DemosBySlug = {
  'pull-up': {
    view: { azimuth: 156, elevation: 8 },
    stillPhase: 0.8,
    getPose: (phase) => getPullUpPose(phase),
    createEquipment: () => createPullUpBar(BAR_GRIP),
  },
  'chin-up': {
    view: { azimuth: 128, elevation: 8 },
    stillPhase: 0.65,
    getPose: (phase) => ({
      ...getPullUpPose(phase, { startY: 94.6, endY: 152, endZ: -9 }),
      grip: replaceX(BAR_GRIP, 21),
      thumbAxis: [1, 0, 0],
      elbowPole: [0.2, -phase, 1 - phase],
    }),
    createEquipment: () => createPullUpBar(BAR_GRIP),
  },
  'assisted-pull-up': {
    view: { azimuth: 142, elevation: 10 },
    stillPhase: 0.8,
    getPose(phase) {
      const pose = getPullUpPose(phase, { endY: 148 });
      const [, pelvisY] = pose.pelvis;
      return {
        ...pose,
        ankle: [9, pelvisY - 41, 1 - SHIN_LENGTH],
        kneePole: [0, -1, 1],
        footPitch: 125,
      };
    },
    createEquipment({ skeleton, phase }) {
      const [, kneeY] = getOrigin(skeleton.left.shin);
      // The plates are a counterweight: they descend as the pad rises.
      return createAssistMachine(kneeY - 4.6, 52 * (1 - phase));
    },
  },
};

import type { DemosBySlug } from '../../Demo';
import { createPressBench } from '../../equipment/benches';
import { createSingleHandle } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createBeams, createTubes } from '../../equipment/frames';
import { createHeldDumbbells } from '../../equipment/freeWeights';
import { createHandle, getHandlePoint } from '../../equipment/machines';
import type { Pose } from '../../figure/Pose';
import { plantFoot, poseArm } from '../../figure/posing';
import type { Side } from '../../figure/skeleton';
import { createCylinder, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER } from '../../materials';
import {
  addPoints,
  createFrame,
  getDirection,
  getOrigin,
  lerp,
  ORIGIN,
  transformPoint,
  type Point,
} from '../../math';
import { getLyingPosition, SEATED, type BodyPosition } from './positions';
import { createSeatedMachine } from './seatedMachine';

const ELBOW_FLEXION = 22;
/** Tilts the arms towards the hips, so that the hands travel at mid-chest level. */
const ARM_TILT: Point = [0, -0.15, 0];
const CABLE_FLY_PULLEY: Point = [98, 164, -8];
const PEC_DECK_HEIGHT = 156;

/**
 * `abduction` is 0 with the upper arms in front of the chest and 90 with them out to the sides.
 * `axisPitch` tilts the axis about which they turn: 0 is vertical and -90 points to -z.
 */
function getFlyPose(
  position: BodyPosition,
  { abduction, axisPitch }: { abduction: number; axisPitch: number },
): Pose {
  const frame = createFrame(ORIGIN, axisPitch);
  const getBoneDirection = (angle: number) =>
    transformPoint(frame, addPoints(getDirection(90, angle), ARM_TILT));
  return {
    ...position,
    ...poseArm(position, {
      upperArm: getBoneDirection(abduction),
      forearm: getBoneDirection(abduction - ELBOW_FLEXION),
      thumb: transformPoint(frame, [0, 1, 0]),
      shoulderOffset: position.shoulderOffset,
    }),
  };
}

/** Creates a seat, a weight stack and two levers that turn about vertical axes over the shoulders. */
function createPecDeck(left: Side, lift: number): Shape[] {
  const [shoulderX, , shoulderZ] = getOrigin(left.upperArm);
  const mount: Point = [shoulderX, PEC_DECK_HEIGHT, shoulderZ];
  const hub = addPoints(mount, [0, -7, 0]);
  const handleTop = getHandlePoint(left, 8);
  const leverEnd: Point = [handleTop[0], hub[1], handleTop[2]];
  return [
    ...createSeatedMachine({ mount, stackZ: -48, lift }),
    ...mirrorShapes([
      createCylinder(addPoints(hub, [0, -3.5, 0]), addPoints(hub, [0, 4.5, 0]), 5, RUBBER),
      ...createBeams([hub, leverEnd], 1.8),
      ...createTubes([leverEnd, handleTop]),
      createHandle(left),
    ]),
  ];
}

export const CHEST_FLY_DEMOS: DemosBySlug = {
  'dumbbell-fly': {
    view: { azimuth: 30, elevation: 36 },
    stillPhase: 0.7,
    getPose: (phase) =>
      getFlyPose(getLyingPosition(0), { abduction: lerp(4, 94, phase), axisPitch: -90 }),
    createEquipment: ({ skeleton }) => [
      ...createPressBench(0),
      ...createHeldDumbbells(skeleton.sides),
    ],
  },
  'cable-fly': {
    view: { azimuth: 10, elevation: 10 },
    stillPhase: 0.6,
    stillMinY: 72,
    getPose(phase) {
      const position: BodyPosition = {
        pelvis: [0, 88, 0],
        pitch: 15,
        neckFlexion: -6,
        ...plantFoot([13, 0, -24], { heelLift: 22, footYaw: 6 }),
      };
      return {
        ...getFlyPose(position, { abduction: lerp(92, 2, phase), axisPitch: 6 }),
        right: { ankle: [13, 9, 24], heelLift: 0 },
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      mirrorShapes(
        createCableTower({
          pulley: CABLE_FLY_PULLEY,
          attachment: createSingleHandle(skeleton.left, CABLE_FLY_PULLEY),
          lift: 60 * phase,
          yaw: 130,
        }),
      ),
  },
  'pec-deck': {
    view: { azimuth: 26, elevation: 18 },
    stillPhase: 0.35,
    getPose: (phase) => getFlyPose(SEATED, { abduction: lerp(92, 2, phase), axisPitch: 0 }),
    createEquipment: ({ skeleton, phase }) => createPecDeck(skeleton.left, 36 * phase),
  },
};

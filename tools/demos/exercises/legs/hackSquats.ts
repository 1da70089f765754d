import type { DemosBySlug } from '../../Demo';
import {
  BASE_HEIGHT,
  createAxle,
  createBase,
  createBeams,
  createFloorRail,
  createPost,
  createTubes,
} from '../../equipment/frames';
import { createLoadedSleeve } from '../../equipment/freeWeights';
import { createHandle, getFootplateFrame, getHandlePoint } from '../../equipment/machines';
import { createPad } from '../../equipment/pads';
import type { FootPose, TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import type { Skeleton } from '../../figure/skeleton';
import { createBox, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER } from '../../materials';
import { createFrame, lerp, offsetFrame, replaceX, transformPoint } from '../../math';

const TRACK_PITCH = -35;
const RAIL_X = 14;
const FOOT: FootPose = { ankle: [17, 28, 0], footPitch: -22, footYaw: 14 };
/** The sled travels along the y axis of this frame, whose origin is between the ankles. */
const TRACK = createFrame(replaceX(FOOT.ankle, 0), TRACK_PITCH);

function createTrackAndPlatform(): Shape[] {
  const footplate = getFootplateFrame(FOOT);
  const footplateMount = transformPoint(footplate, [0, -2, 0]);
  const railBottom = transformPoint(TRACK, [RAIL_X, 3, -44]);
  const railTop = transformPoint(TRACK, [RAIL_X, 160, -44]);
  const [, , rearZ] = railTop;
  return [
    createBox(footplate, [32, 1.2, 24], RUBBER),
    ...createPost(footplateMount, 26),
    ...createBase(rearZ, 26),
    ...createBeams([railTop, replaceX(railTop, -RAIL_X)]),
    ...mirrorShapes([
      ...createBeams([railBottom, railTop, [RAIL_X, BASE_HEIGHT, rearZ]]),
      ...createFloorRail(rearZ, footplateMount[2], RAIL_X),
    ]),
  ];
}

function createSled({ chest, left }: Skeleton): Shape[] {
  const getSledPoint = (y: number, z: number) => transformPoint(chest, [RAIL_X, y, z]);
  const sleeve = replaceX(getSledPoint(40, -31), 26);
  return [
    createPad(offsetFrame(chest, [0, 36, -11.5], 90), 18, 46),
    createAxle(sleeve, [-26, 26], 2.5, RUBBER),
    ...mirrorShapes([
      createBox(offsetFrame(chest, [RAIL_X, 32, -24]), [3.6, 34, 6], RUBBER),
      createPad(offsetFrame(chest, [RAIL_X + 1, 61, -1]), 5.5, 11),
      createHandle(left),
      ...createTubes([getSledPoint(62, -20), getSledPoint(62, 12), getHandlePoint(left, 7)]),
      ...createLoadedSleeve(sleeve, 17),
    ]),
  ];
}

export const HACK_SQUAT_DEMOS: DemosBySlug = {
  'hack-squat': {
    view: { azimuth: 58, elevation: 14 },
    stillPhase: 0.7,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: transformPoint(TRACK, [0, lerp(81.5, 36, phase), -20]),
        pitch: TRACK_PITCH,
      };
      return {
        ...torso,
        ...FOOT,
        kneePole: [0.3, 0.8, 0.7],
        grip: getChestPoint(torso, [24, 54, 24]),
        thumbAxis: [0, 0.1, -1],
        elbowPole: [0.3, -1, 0.7],
      };
    },
    createEquipment: ({ skeleton }) => [...createTrackAndPlatform(), ...createSled(skeleton)],
  },
};

import type { DemosBySlug } from '../../Demo';
import { createBase, createBeams, createFloorRail, createPost } from '../../equipment/frames';
import { getFootplateFrame } from '../../equipment/machines';
import { createPad, createRollers } from '../../equipment/pads';
import type { TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import { createBox } from '../../geometry/primitives';
import { RUBBER } from '../../materials';
import {
  createFrame,
  getDirection,
  lerp,
  offsetFrame,
  transformPoint,
  type Point,
} from '../../math';
import { poseOpenHandArm } from './armPoses';

const BENCH_PITCH = 45;
const FRONT_BASE_Z = 36;
const PELVIS: Point = [0, 90, 0];
/** The legs extend along -y of this frame, and the bench is on their +z side. */
const LEG_FRAME = createFrame(PELVIS, BENCH_PITCH);

/** Returns the point on the bench's main beam at `y` of `LEG_FRAME`. */
const getBeamPoint = (y: number) => transformPoint(LEG_FRAME, [0, y, 18]);

export const BACK_EXTENSION_DEMOS: DemosBySlug = {
  'back-extension': {
    view: { azimuth: 84, elevation: 20 },
    stillPhase: 0.35,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: PELVIS,
        pitch: lerp(BENCH_PITCH, 118, phase),
        spineFlexion: 8 * phase,
      };
      return {
        ...torso,
        ...poseLeg(torso, {
          thigh: getDirection(2 - BENCH_PITCH, 1),
          shin: getDirection(-2 - BENCH_PITCH, 1),
        }),
        footPitch: BENCH_PITCH,
        footYaw: 3,
        shoulderOffset: [0, 0, 3],
        ...poseOpenHandArm(torso, {
          grip: [-9, 46, 13.5],
          elbowPole: [0.3, -1, 0.8],
          palmNormal: [0, 0, -1],
          fingerAxis: [-1, 0.7, -0.3],
        }),
        // The right forearm crosses in front of the left one.
        right: poseOpenHandArm(torso, {
          grip: [-9, 44, 19],
          elbowPole: [0.3, -1, 1],
          palmNormal: [0, 0, -1],
          fingerAxis: [-1, 0.5, -0.7],
        }),
      };
    },
    createEquipment({ pose }) {
      const roller = transformPoint(LEG_FRAME, [0, -75, -8]);
      const rearJoint = getBeamPoint(-98);
      const frontJoint = getBeamPoint(-16);
      return [
        createPad(offsetFrame(LEG_FRAME, [0, -23, 9], -90), 20, 13),
        createBox(getFootplateFrame(pose), [22, 1.2, 16], RUBBER),
        ...createRollers(roller),
        ...createBeams([roller, getBeamPoint(-75)], 1.8),
        ...createBeams([rearJoint, frontJoint]),
        ...createPost(rearJoint),
        ...createPost(frontJoint, 4),
        ...createFloorRail(rearJoint[2], FRONT_BASE_Z),
        ...createBase(FRONT_BASE_Z, 26),
      ];
    },
  },
};

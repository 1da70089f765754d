import type { DemosBySlug } from '../../Demo';
import { createSeatWithBackrest } from '../../equipment/benches';
import {
  BASE_HEIGHT,
  createAxle,
  createBase,
  createBeams,
  createFloorRail,
} from '../../equipment/frames';
import { createLoadedSleeve } from '../../equipment/freeWeights';
import { createFixedHandles, getFootplateFrame } from '../../equipment/machines';
import type { ArmPose, FootPose, TorsoPose } from '../../figure/Pose';
import { plantFoot } from '../../figure/posing';
import type { Skeleton } from '../../figure/skeleton';
import { createBox, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER, STEEL } from '../../materials';
import {
  createFrame,
  getOrigin,
  lerp,
  offsetFrame,
  replaceX,
  transformPoint,
  type Matrix4,
  type Point,
} from '../../math';

const BACKREST_INCLINE = 30;
const TORSO: TorsoPose = { pelvis: [0, 46, 0], pitch: BACKREST_INCLINE - 90, neckFlexion: -4 };
const ARM: ArmPose = { grip: [30, 42, 8], thumbAxis: [0, 0.8, 0.6], elbowPole: [0.6, -1, -0.3] };
const PLATFORM_PITCH = -122;
/** The hip-to-ankle distance of a leg that is nearly straight. */
const EXTENDED_LEG_LENGTH = 84.6;
/** The sled travels along the z axis of this frame, whose origin is between the hip joints. */
const TRACK = createFrame(TORSO.pelvis, -45);

/** Returns the point on the left rail at `z` along the track. */
const getRailPoint = (z: number) => transformPoint(TRACK, [22, -30, z]);

/** Converts `point` from world coordinates to those of `TRACK`. */
const getTrackCoordinates = (point: Point) => transformPoint(TRACK.clone().invert(), point);

/** Creates a 45° leg press whose platform is centred on `footplate`. */
function createLegPress(footplate: Matrix4, { sides }: Skeleton): Shape[] {
  const [, , sledZ] = getTrackCoordinates(getOrigin(footplate));
  const railTop = getRailPoint(132);
  const [railX, , rearZ] = railTop;
  const sleeve = transformPoint(TRACK, [railX, -12, sledZ + 24]);
  return [
    ...createSeatWithBackrest(TORSO.pelvis, BACKREST_INCLINE, { seatDepth: 14 }),
    ...createFixedHandles(sides, [0, 28, -6]),
    ...createFloorRail(-58, rearZ),
    ...createBase(rearZ, 26),
    createBox(footplate, [30, 1.2, 25], RUBBER),
    createAxle(sleeve, [-railX, railX], 2.5, STEEL),
    ...mirrorShapes([
      ...createBeams([getRailPoint(-29), railTop, [railX, BASE_HEIGHT, rearZ]]),
      createBox(offsetFrame(TRACK, [railX, -27, sledZ + 14]), [3.6, 3.6, 20], RUBBER),
      ...createBeams(
        [
          getRailPoint(sledZ),
          transformPoint(footplate, [railX, -4, 8]),
          sleeve,
          getRailPoint(sledZ + 28),
        ],
        2,
      ),
      ...createLoadedSleeve(sleeve, 17),
    ]),
  ];
}

/** Returns the left foot of a nearly straight leg, and the `contact` of its ball on the platform. */
function solveCalfPress(phase: number): { foot: FootPose; contact: Point } {
  const angles = { footPitch: PLATFORM_PITCH, heelLift: lerp(-16, 34, phase), footYaw: 3 };
  const getContact = (z: number) => transformPoint(TRACK, [11, -5, z]);
  const [, ankleY, ankleOffsetZ] = getTrackCoordinates(plantFoot(getContact(0), angles).ankle);
  const contact = getContact(Math.sqrt(EXTENDED_LEG_LENGTH ** 2 - ankleY ** 2) - ankleOffsetZ);
  return { foot: plantFoot(contact, angles), contact };
}

export const LEG_PRESS_DEMOS: DemosBySlug = {
  'leg-press': {
    view: { azimuth: 104, elevation: 22 },
    stillPhase: 0.5,
    getPose: (phase) => ({
      ...TORSO,
      ...ARM,
      ankle: transformPoint(TRACK, [16, 2, lerp(83.6, 54, phase)]),
      kneePole: [0.3, 1, -1],
      footPitch: PLATFORM_PITCH,
    }),
    createEquipment: ({ pose, skeleton }) => createLegPress(getFootplateFrame(pose), skeleton),
  },
  'leg-press-calf-raise': {
    view: { azimuth: 90, elevation: 4 },
    stillPhase: 1,
    getPose: (phase) => ({ ...TORSO, ...ARM, ...solveCalfPress(phase).foot, kneePole: [0, 1, -1] }),
    createEquipment({ skeleton, phase }) {
      const contactFrame = createFrame(replaceX(solveCalfPress(phase).contact, 0), PLATFORM_PITCH);
      return createLegPress(offsetFrame(contactFrame, [0, -1.2, 22]), skeleton);
    },
  },
};

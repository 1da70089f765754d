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
import type { TorsoPose } from '../../figure/Pose';
import type { Skeleton } from '../../figure/skeleton';
import { createBox, mirrorShapes } from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { RUBBER, STEEL } from '../../materials';
import {
  createFrame,
  getOrigin,
  lerp,
  offsetFrame,
  transformPoint,
  type Matrix4,
} from '../../math';

const BACKREST_INCLINE = 30;
const TORSO: TorsoPose = { pelvis: [0, 46, 0], pitch: BACKREST_INCLINE - 90, neckFlexion: -4 };
/** The sled travels along the z axis of this frame, whose origin is between the hip joints. */
const TRACK = createFrame(TORSO.pelvis, -45);

/** Returns the point on the left rail at `z` along the track. */
const getRailPoint = (z: number) => transformPoint(TRACK, [22, -30, z]);

/** Creates a 45° leg press whose platform is centred on `footplate`. */
function createLegPress(footplate: Matrix4, { sides }: Skeleton): Shape[] {
  const [, , sledZ] = transformPoint(TRACK.clone().invert(), getOrigin(footplate));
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

export const LEG_PRESS_DEMOS: DemosBySlug = {
  'leg-press': {
    view: { azimuth: 104, elevation: 22 },
    stillPhase: 0.5,
    getPose: (phase) => ({
      ...TORSO,
      grip: [30, 42, 8],
      thumbAxis: [0, 0.8, 0.6],
      elbowPole: [0.6, -1, -0.3],
      ankle: transformPoint(TRACK, [16, 2, lerp(83.6, 54, phase)]),
      kneePole: [0.3, 1, -1],
      footPitch: -122,
    }),
    createEquipment: ({ pose, skeleton }) => createLegPress(getFootplateFrame(pose), skeleton),
  },
};

import type { DemosBySlug } from '../../Demo';
import type { CableAttachment } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createTubes } from '../../equipment/frames';
import type { TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import type { Side } from '../../figure/skeleton';
import { mirrorShapes } from '../../geometry/primitives';
import { RUBBER } from '../../materials';
import { getDirection, lerp, offsetFrame, replaceX, transformPoint, type Point } from '../../math';

const TORSO: TorsoPose = { pelvis: [0, 92.5, -6], pitch: 28, neckFlexion: -8 };
const GRIP: Point = [14, 116, 60];
const TOWER_Z = 74;
const BOOM_LENGTH = 18;
const STRAP_RADIUS = 4;
const STRAP_SEGMENT_COUNT = 12;

/** Creates a strap of three stacked rings, since the shin would penetrate a solid cylinder. */
function createAnkleStrap({ shin }: Side): CableAttachment {
  const getRingPoints = (y: number) =>
    Array.from({ length: STRAP_SEGMENT_COUNT + 1 }, (_, index) => {
      const yaw = (360 * index) / STRAP_SEGMENT_COUNT;
      return transformPoint(offsetFrame(shin, [0, y, 0], 0, yaw), [0, 0, STRAP_RADIUS]);
    });
  return {
    anchor: transformPoint(shin, [0, -35, STRAP_RADIUS + 1.5]),
    shapes: [-33.5, -35, -36.5].flatMap((y) => createTubes(getRingPoints(y), 1.2, RUBBER)),
  };
}

export const KICKBACK_DEMOS: DemosBySlug = {
  'cable-kickback': {
    view: { azimuth: 100, elevation: 8 },
    stillPhase: 1,
    getPose(phase) {
      const shinAngle = lerp(-40, -47, phase);
      return {
        ...TORSO,
        ...poseLeg(TORSO, {
          thigh: getDirection(lerp(28, -40, phase), 2),
          shin: getDirection(shinAngle, 2),
        }),
        footPitch: -6 - shinAngle,
        footYaw: 3,
        grip: GRIP,
        elbowPole: [0.4, -1, -0.3],
        right: { ankle: [7, 9, 0], footPitch: 0, kneePole: [0, 0, 1] },
      };
    },
    createEquipment: ({ skeleton, phase }) => [
      ...createCableTower({
        pulley: [0, 18, TOWER_Z - BOOM_LENGTH],
        boomLength: BOOM_LENGTH,
        attachment: createAnkleStrap(skeleton.left),
        lift: 26 * phase,
        height: 170,
      }),
      ...mirrorShapes(createTubes([replaceX(GRIP, 0), replaceX(GRIP, 21), [21, GRIP[1], TOWER_Z]])),
    ],
  },
};

import type { DemosBySlug } from '../../Demo';
import { createPullUpBar } from '../../equipment/stations';
import { SHOULDER } from '../../figure/dimensions';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint, poseLeg } from '../../figure/posing';
import {
  getDirection,
  lerp,
  movePoint,
  ORIGIN,
  replaceX,
  subtractPoints,
  type Point,
} from '../../math';

const BAR_GRIP: Point = [26, 224, 0];
/** The sagittal distance from the bar to the rest position of the shoulders, with straight arms. */
const HANG_LENGTH = 67.4;

export const LEG_RAISE_DEMOS: DemosBySlug = {
  'hanging-leg-raise': {
    view: { azimuth: 42, elevation: 14 },
    stillPhase: 0.8,
    getPose(phase) {
      const angles = {
        pitch: -40 * phase ** 1.5,
        spineFlexion: 26 * phase ** 1.5,
        neckFlexion: 8 * phase,
      };
      // The shoulders move behind the bar to counterbalance the legs.
      const shoulder = movePoint(BAR_GRIP, getDirection(-14 * phase), HANG_LENGTH);
      const pelvisToShoulder = getChestPoint({ ...angles, pelvis: ORIGIN }, SHOULDER);
      const torso: TorsoPose = {
        ...angles,
        pelvis: replaceX(subtractPoints(shoulder, pelvisToShoulder), 0),
      };
      const thighAngle = lerp(4, 100, phase);
      const shinAngle = thighAngle - 7;
      return {
        ...torso,
        ...poseLeg(torso, {
          thigh: getDirection(thighAngle, -2),
          shin: getDirection(shinAngle, -2),
        }),
        footPitch: 28 - shinAngle,
        footYaw: 2,
        grip: BAR_GRIP,
        elbowPole: [1, 0, 0.5],
      };
    },
    createEquipment: () => createPullUpBar(BAR_GRIP),
  },
};

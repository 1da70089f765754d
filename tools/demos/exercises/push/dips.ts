import type { DemosBySlug } from '../../Demo';
import { BENCH_HEIGHT, createBench } from '../../equipment/benches';
import { createDipBars } from '../../equipment/stations';
import { SHOULDER } from '../../figure/dimensions';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint, poseLeg } from '../../figure/posing';
import { transformShapes } from '../../geometry/primitives';
import {
  addPoints,
  createFrame,
  getDirection,
  lerp,
  lerpPoints,
  ORIGIN,
  replaceX,
  subtractPoints,
  type Point,
} from '../../math';

/** Returns the torso with `pitch` whose shoulder joints are centred on `shoulderCenter`. */
function getSuspendedTorso(shoulderCenter: Point, pitch: number): TorsoPose {
  const pelvisToShoulders = getChestPoint({ pelvis: ORIGIN, pitch }, replaceX(SHOULDER, 0));
  return { pelvis: subtractPoints(shoulderCenter, pelvisToShoulders), pitch };
}

export const DIP_DEMOS: DemosBySlug = {
  'chest-dip': {
    view: { azimuth: 56, elevation: 8 },
    stillPhase: 0.7,
    getPose(phase) {
      const shoulderCenter: Point = [0, lerp(170.9, 141.5, phase), lerp(4, 19, phase)];
      const torso = getSuspendedTorso(shoulderCenter, lerp(12, 30, phase));
      const shinAngle = lerp(-58, -66, phase);
      return {
        ...torso,
        ...poseLeg(torso, {
          thigh: getDirection(lerp(10, 4, phase)),
          shin: getDirection(shinAngle),
        }),
        neckFlexion: -8 * phase,
        footPitch: 20 - shinAngle,
        footYaw: 3,
        grip: [27, 108, 0],
        thumbAxis: [0, 0, 1],
        elbowPole: [0.25, 0, -1],
      };
    },
    // The offset puts the grip over the station's feet, where the load cannot tip it.
    createEquipment: ({ pose }) => createDipBars(addPoints(pose.grip, [0, 0, -12])),
  },
  'bench-dip': {
    view: { azimuth: 72, elevation: 14 },
    stillPhase: 0.8,
    getPose: (phase) => ({
      ...getSuspendedTorso(lerpPoints([0, 98.4, 6], [0, 78.5, 11], phase), lerp(-8, -2, phase)),
      neckFlexion: 4,
      grip: [24, BENCH_HEIGHT, -5],
      openHand: { palmNormal: [0, -1, 0], fingerAxis: [0.15, 0, 1] },
      elbowPole: [0.12, 0, -1],
      ankle: [11, 10, 87],
      kneePole: [0.05, 1, 0.3],
      footPitch: -35,
      footYaw: 5,
    }),
    createEquipment: () =>
      transformShapes(
        createFrame([0, 0, -13], 0, 90),
        createBench(createFrame([0, BENCH_HEIGHT, 0])),
      ),
  },
};

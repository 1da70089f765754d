import type { DemosBySlug } from '../../Demo';
import { createPullUpBar } from '../../equipment/stations';
import { addPoints, lerp, type Point } from '../../math';

const BAR_GRIP: Point = [34, 211, 0];

export const PULL_UP_DEMOS: DemosBySlug = {
  'pull-up': {
    view: { azimuth: 156, elevation: 8 },
    stillPhase: 0.8,
    getPose(phase) {
      const lean = Math.sin((phase * Math.PI) / 2);
      const pelvis: Point = [0, lerp(96.4, 153, phase), -5 * lean];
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
    },
    createEquipment: () => createPullUpBar(BAR_GRIP),
  },
};

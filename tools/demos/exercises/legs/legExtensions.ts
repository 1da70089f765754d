import type { DemosBySlug } from '../../Demo';
import { lerp } from '../../math';
import { createKneeLever, createSeatedStation, poseSeatedShins } from './seatedMachines';

export const LEG_EXTENSION_DEMOS: DemosBySlug = {
  'leg-extension': {
    view: { azimuth: 50, elevation: 20 },
    stillPhase: 0.8,
    getPose: (phase) => poseSeatedShins(lerp(-4, 85, phase), 3 * phase),
    createEquipment: ({ skeleton, phase }) => [
      ...createSeatedStation(skeleton, phase, 34),
      ...createKneeLever(skeleton, [0, -33, 8.6]),
    ],
  },
};

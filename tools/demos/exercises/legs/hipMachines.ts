import type { Demo, DemosBySlug } from '../../Demo';
import { createBeams, createTubes } from '../../equipment/frames';
import { HIP } from '../../figure/dimensions';
import { poseLeg } from '../../figure/posing';
import {
  createBox,
  createCylinder,
  mirrorShapes,
  transformShapes,
} from '../../geometry/primitives';
import type { Shape } from '../../geometry/Shape';
import { PAINT, RUBBER, UPHOLSTERY } from '../../materials';
import { addPoints, createFrame, getDirection, lerp, type Point } from '../../math';
import { createSeatedStation, SEATED } from './seatedMachines';

type PadSide = 'lateral' | 'medial';

/** The hands are behind the hips, so that the forearms do not occlude the glutes. */
const REAR_GRIP: Point = [29, 56, -7];

/** Creates the left lever with its knee pad and footrest. The hip is the origin; the thigh is +z. */
function createThighLever(padSide: PadSide): Shape[] {
  const sign = padSide === 'lateral' ? 1 : -1;
  const bracketX = 10.5 * sign;
  return [
    createCylinder([0, -24, 0], [0, -15, 0], 4.5, RUBBER),
    ...createBeams(
      [
        [0, -21, 0],
        [0, -21, 29],
        [0, -54.5, 29],
        [0, -54.5, 50],
      ],
      1.8,
    ),
    ...createTubes(
      [
        [0, -21, 29],
        [bracketX, -21, 31],
        [bracketX, -2, 38],
      ],
      1.4,
      PAINT,
    ),
    createBox(createFrame([7.8 * sign, -3, 39]), [2.4, 9, 8], UPHOLSTERY, 2),
    createBox(createFrame([0, -52, 49]), [6.5, 1, 14], RUBBER),
  ];
}

/** `startAngle` and `endAngle` are the abduction of each thigh at phases 0 and 1. */
function createHipMovement(
  padSide: PadSide,
  startAngle: number,
  endAngle: number,
): Pick<Demo, 'getPose' | 'createEquipment'> {
  const getAngle = (phase: number) => lerp(startAngle, endAngle, phase);
  return {
    getPose: (phase) => ({
      ...SEATED,
      grip: REAR_GRIP,
      ...poseLeg(SEATED, { thigh: getDirection(90, getAngle(phase)), shin: getDirection(0) }),
      footYaw: getAngle(phase),
    }),
    createEquipment({ skeleton, phase }) {
      const leverFrame = createFrame(addPoints(SEATED.pelvis, HIP), 0, getAngle(phase));
      return [
        ...createSeatedStation(skeleton, phase, 18),
        ...mirrorShapes(transformShapes(leverFrame, createThighLever(padSide))),
      ];
    },
  };
}

export const HIP_MACHINE_DEMOS: DemosBySlug = {
  'hip-abduction': {
    view: { azimuth: 56, elevation: 20 },
    stillPhase: 0.7,
    ...createHipMovement('lateral', 0, 38),
  },
  'hip-adduction': {
    view: { azimuth: 26, elevation: 20 },
    stillPhase: 0.1,
    ...createHipMovement('medial', 40, 6),
  },
};

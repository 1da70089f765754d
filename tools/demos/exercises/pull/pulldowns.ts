import type { DemosBySlug } from '../../Demo';
import { createSeat } from '../../equipment/benches';
import {
  createLatBar,
  createStraightBar,
  createVHandle,
  type CableAttachment,
} from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createFloorRail, createPost } from '../../equipment/frames';
import { createRollers } from '../../equipment/pads';
import type { Pose, TorsoPose } from '../../figure/Pose';
import { getLockoutGrip, poseArm } from '../../figure/posing';
import type { Shape } from '../../geometry/Shape';
import { getDirection, lerp, lerpPoints, replaceX, type Point } from '../../math';

const SEATED: Pick<Pose, 'pelvis' | 'ankle' | 'kneePole'> = {
  pelvis: [0, 55, 0],
  ankle: [18, 9, 42],
  kneePole: [0.15, 1, 1],
};

function createPulldownMachine(pulley: Point, attachment: CableAttachment, phase: number): Shape[] {
  const [, pulleyY, pulleyZ] = pulley;
  const towerZ = 74;
  return [
    ...createCableTower({
      pulley,
      attachment,
      lift: 58 * phase,
      boomLength: towerZ - pulleyZ,
      height: pulleyY + 6,
    }),
    ...createSeat(SEATED.pelvis, 20),
    ...createFloorRail(4, towerZ),
    ...createPost([0, 67, 31], 4),
    ...createRollers([0, 64.5, 31]),
  ];
}

export const PULLDOWN_DEMOS: DemosBySlug = {
  'lat-pulldown': {
    view: { azimuth: 143, elevation: 12 },
    stillPhase: 0.6,
    getPose(phase) {
      const pose: Pose = {
        ...SEATED,
        pitch: lerp(-7, -13, Math.sqrt(phase)),
        spineFlexion: lerp(-2, -10, phase),
        neckFlexion: -4 * phase,
        shoulderOffset: [0, -phase, -2 * phase],
        grip: [36, 106, -0.5],
        elbowPole: [0.8, -1, lerp(0.5, -0.1, phase)],
      };
      return { ...pose, grip: lerpPoints(getLockoutGrip(pose, [0, 1, 0.03]), pose.grip, phase) };
    },
    createEquipment: ({ pose, phase }) =>
      createPulldownMachine([0, 184, 7], createLatBar(pose.grip), phase),
  },
  'close-grip-lat-pulldown': {
    view: { azimuth: 122, elevation: 12 },
    stillPhase: 0.6,
    getPose(phase) {
      const pose: Pose = {
        ...SEATED,
        pitch: lerp(-7, -14, Math.sqrt(phase)),
        spineFlexion: lerp(-2, -10, phase),
        shoulderOffset: [0, -phase, lerp(1, -2, phase)],
        grip: [8.5, 99, 5],
        thumbAxis: getDirection(lerp(258, 205, phase)),
        elbowPole: [0.45, -1, lerp(0.8, -0.3, phase)],
      };
      const top = getLockoutGrip({ ...pose, grip: [8.5, 130, 9] }, [0, 1, 0.1]);
      return { ...pose, grip: lerpPoints(top, pose.grip, phase) };
    },
    createEquipment({ skeleton, phase }) {
      const pulley: Point = [0, 198, 19];
      return createPulldownMachine(pulley, createVHandle(skeleton, pulley), phase);
    },
  },
  'straight-arm-pulldown': {
    view: { azimuth: 122, elevation: 12 },
    stillPhase: 0.1,
    stillMinY: 70,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: [0, 89.5, -14],
        pitch: 30,
        spineFlexion: -5,
        neckFlexion: -8,
      };
      const armAngle = lerp(110, 0, phase);
      const arm = poseArm(torso, {
        upperArm: getDirection(armAngle - 6, 4),
        forearm: getDirection(armAngle + 6),
        thumb: [-1, 0, 0],
      });
      return { ...torso, ...arm, grip: replaceX(arm.grip, 21), ankle: [14, 9, 0] };
    },
    createEquipment: ({ pose, phase }) =>
      createCableTower({
        pulley: [0, 196, 100],
        attachment: createStraightBar(pose.grip, 29),
        lift: 100 * phase,
        height: 208,
      }),
  },
};

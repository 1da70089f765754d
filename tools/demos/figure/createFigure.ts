import type { Muscle } from '@/domain/model';
import { Bend } from '../geometry/Bend';
import {
  createCapsule,
  createEllipsoid,
  getSegment,
  mirrorShapes,
  transformShapes,
} from '../geometry/primitives';
import { Shape } from '../geometry/Shape';
import { FABRIC, SKIN, SOLE } from '../materials';
import {
  createFrame,
  MathUtils,
  offsetFrame,
  orientFrame,
  ORIGIN,
  Quaternion,
  transformPoint,
  Vector3,
  type Matrix4,
  type Point,
} from '../math';
import { FOREARM, UPPER_ARM } from './anatomy/arm';
import type { BodyPart } from './anatomy/bakeBodyPart';
import { HEAD, NECK } from './anatomy/head';
import { SHIN, THIGH } from './anatomy/leg';
import { SHOE_SOLE, SHOE_UPPER } from './anatomy/shoe';
import { TORSO } from './anatomy/torso';
import { FIST, OPEN_HAND } from './hand';
import type { Pose } from './Pose';
import type { Side, Skeleton } from './skeleton';
import {
  addShorts,
  createGluteTexture,
  createSkinTexture,
  getMuscleColor,
  type WorkedMuscles,
} from './skin';

/** The top of the shorts in torso coordinates, and their hem in thigh coordinates. */
const WAISTBAND_Y = 9.5;
const HEM_Y = -15;

function createPart(
  part: BodyPart,
  frame: Matrix4,
  blendRadius: number,
  worked: WorkedMuscles,
): Shape {
  return new Shape(part.loft, frame, SKIN, {
    blendRadius,
    getColor: createSkinTexture(part, worked),
  });
}

function createTorso({ pelvis, spineBend }: Skeleton, worked: WorkedMuscles): Shape {
  const getColor = addShorts(createSkinTexture(TORSO, worked), (y) => WAISTBAND_Y - y);
  return new Shape(TORSO.loft, pelvis, SKIN, { blendRadius: 2.6, bend: spineBend, getColor });
}

function createHead({ neck, head }: Skeleton, worked: WorkedMuscles): Shape[] {
  const nose = createCapsule([0, 74, 9.4], [0, 70.4, 10.9], 0.5, SKIN, 0.95);
  const brow = createCapsule([1, 75.3, 8.7], [4.3, 75.4, 7.5], 0.8, SKIN, 0.6);
  const ear = createEllipsoid(createFrame([7.1, 72, 0.6], -15), [0.85, 2.5, 1.5], SKIN);
  return [
    createPart(NECK, offsetFrame(neck, [0, 51, -2.6], 10), 2, worked),
    ...transformShapes(head, [
      createPart(HEAD, createFrame([0, 72.6, 1.7], -23), 0.9, worked),
      ...[nose, ...mirrorShapes([brow, ear])].map((shape) => shape.copyWith({ blendRadius: 0.9 })),
    ]),
  ];
}

/** The glute follows part of the hip's flexion, so it covers the joint in every pose. */
function createGlute({ pelvis, thigh }: Side, worked: WorkedMuscles): Shape {
  const femur = new Vector3(0, -1, 0).transformDirection(pelvis.clone().invert().multiply(thigh));
  const hipFlexion = MathUtils.radToDeg(Math.atan2(femur.z, -femur.y));
  // The y axis follows the fibres from the femur to the sacrum.
  const frame = orientFrame([7.7, -1.2, -3.5], [-0.6, 1, 0], [-0.25, 0, 1]);
  return createEllipsoid(frame, [8.2, 10.4, 7.6], SKIN)
    .copyWith({ blendRadius: 1.6, getColor: createGluteTexture(worked) })
    .copyToFrame(offsetFrame(pelvis, ORIGIN, -0.36 * hipFlexion));
}

function createLeg({ thigh, shin }: Side, worked: WorkedMuscles): Shape[] {
  const getColor = addShorts(createSkinTexture(THIGH, worked), (y) => y - HEM_Y);
  return [
    new Shape(THIGH.loft, thigh, SKIN, { blendRadius: 1.8, getColor }),
    createPart(SHIN, shin, 0.6, worked),
  ];
}

function createShoe({ shoe, toeBend }: Side): Shape[] {
  return [
    new Shape(SHOE_UPPER.loft, offsetFrame(shoe, [0, 0, -0.6]), FABRIC, { bend: toeBend }),
    new Shape(SHOE_SOLE.loft, shoe, SOLE, { bend: toeBend }),
  ];
}

/** Creates the muscles that stretch from the torso to the shoulder and form the armpit. */
function createShoulderMuscles({ chest, girdle, upperArm }: Side, worked: WorkedMuscles): Shape[] {
  const anterior = new Vector3(0, 0, 1).transformDirection(chest).toArray();
  function createSpan(origin: Point, insertion: Point, halfWidth: number, halfDepth: number) {
    const { frame, halfLength } = getSegment(
      transformPoint(chest, origin),
      transformPoint(upperArm, insertion),
      anterior,
    );
    return createEllipsoid(frame, [halfWidth, halfLength, halfDepth], SKIN);
  }
  function tintShape(muscle: Muscle, shape: Shape) {
    const color = getMuscleColor(muscle, worked);
    return shape.copyWith({ blendRadius: 2.2, getColor: () => color });
  }
  const neckBase = transformPoint(chest, [2, 57.2, -4]);
  return [
    tintShape(
      'traps',
      createCapsule(neckBase, transformPoint(girdle, [13.5, 50.8, -2]), 3.6, SKIN, 3),
    ),
    tintShape('chest', createSpan([6, 41.5, 8.2], [1, -5, 1], 5, 3.1)),
    tintShape('lats', createSpan([9, 25, -4], [-0.5, -5, -0.5], 3.9, 4.2)),
  ];
}

/** Returns the angle about the humerus from `upperArm` to the same frame without axial rotation. */
function getShoulderTwist({ chest, upperArm }: Side): number {
  const armToChest = chest.clone().invert().multiply(upperArm);
  const down = new Vector3(0, -1, 0);
  const humerus = down.clone().transformDirection(armToChest);
  // Swinging through an abducted direction moves the singularity out of the overhead range.
  const abducted = new Vector3(1, 0, 0.25).normalize();
  const anterior = new Vector3(0, 0, 1)
    .applyQuaternion(new Quaternion().setFromUnitVectors(down, abducted))
    .applyQuaternion(new Quaternion().setFromUnitVectors(abducted, humerus))
    .transformDirection(armToChest.invert());
  return MathUtils.radToDeg(Math.atan2(anterior.x, anterior.z));
}

function createArm(side: Side, worked: WorkedMuscles): Shape[] {
  // The deltoid stays aligned with the torso while the elbow end follows the hinge.
  const bend = new Bend(-28, 0, 0, 0.8 * getShoulderTwist(side));
  return [
    createPart(UPPER_ARM, side.upperArm, 2.1, worked).copyWith({ bend }),
    createPart(FOREARM, side.forearm, 0.8, worked),
  ];
}

/** Each shape blends with those before it, so parts with large blend radii come first. */
export function createFigure(pose: Pose, skeleton: Skeleton, worked: WorkedMuscles): Shape[] {
  const { sides, left, right } = skeleton;
  return [
    createTorso(skeleton, worked),
    ...sides.flatMap((side) => createLeg(side, worked)),
    ...sides.map((side) => createGlute(side, worked)),
    ...createHead(skeleton, worked),
    ...sides.flatMap((side) => createShoulderMuscles(side, worked)),
    ...sides.flatMap((side) => createArm(side, worked)),
    ...transformShapes(left.hand, pose.openHand ? OPEN_HAND : FIST),
    ...transformShapes(right.hand, { ...pose, ...pose.right }.openHand ? OPEN_HAND : FIST),
    ...sides.flatMap(createShoe),
  ];
}

import type { Demo } from '../Demo';
import { FOREARM_LENGTH, SHIN_LENGTH } from '../figure/dimensions';
import { solveSkeleton, type Skeleton } from '../figure/skeleton';
import type { Shape } from '../geometry/Shape';
import { UPHOLSTERY } from '../materials';
import { getOrigin, measureDistance, transformPoint, Vector3, type Matrix4 } from '../math';
import { getCollisionSpheres } from './collisionSpheres';

const STEP_COUNT = 10;
const REACH_TOLERANCE = 0.6;
const FLOOR_TOLERANCE = 1.2;
/** Soft tissue yields to equipment, and upholstery yields further. */
const RIGID_TOLERANCE = 1.5;
const UPHOLSTERY_TOLERANCE = 3;
/** A joint that travels farther in one step has flipped about its limb's axis. */
const JOINT_STEP_TOLERANCE = 18;
const FAR_DISTANCE = 1e5;

/** `error` and `tolerance` are in centimetres. */
type Measurement = { description: string; error: number; tolerance: number };

function measureReach({ sides }: Skeleton): Measurement[] {
  const measureGap = (name: string, bone: Matrix4, length: number, target: Matrix4) => ({
    description: `${name} misses its target`,
    error: measureDistance(transformPoint(bone, [0, -length, 0]), getOrigin(target)),
    tolerance: REACH_TOLERANCE,
  });
  return sides.flatMap(({ forearm, hand, shin, foot }) => [
    measureGap('hand', forearm, FOREARM_LENGTH, hand),
    measureGap('foot', shin, SHIN_LENGTH, foot),
  ]);
}

function measureJointSteps(previous: Skeleton, current: Skeleton): Measurement[] {
  return (['left', 'right'] as const).flatMap((side) =>
    (['forearm', 'shin'] as const).map((bone) => ({
      description: `${bone} jumps`,
      error: measureDistance(getOrigin(previous[side][bone]), getOrigin(current[side][bone])),
      tolerance: JOINT_STEP_TOLERANCE,
    })),
  );
}

/** Returns the height of the lowest point of `shape`, from its distance to a point far below. */
function getMinHeight(shape: Shape): number {
  const [x, , z] = getOrigin(shape.frame);
  return shape.getDistance(new Vector3(x, -FAR_DISTANCE, z)) - FAR_DISTANCE;
}

function measurePenetration(skeleton: Skeleton, equipment: Shape[]): Measurement[] {
  const measurements = equipment.map((shape) => ({
    description: 'equipment penetrates the floor',
    error: -getMinHeight(shape),
    tolerance: FLOOR_TOLERANCE,
  }));
  for (const { partName, center, radius } of getCollisionSpheres(skeleton)) {
    measurements.push({
      description: `${partName} penetrates the floor`,
      error: radius - center.y,
      tolerance: FLOOR_TOLERANCE,
    });
    for (const shape of equipment) {
      const error = radius - shape.getDistance(center);
      if (error <= 0) continue;
      const isPad = shape.material === UPHOLSTERY;
      measurements.push({
        description: `${partName} penetrates ${isPad ? 'a pad' : `a ${shape.solid.constructor.name}`}`,
        error,
        tolerance: isPad ? UPHOLSTERY_TOLERANCE : RIGID_TOLERANCE,
      });
    }
  }
  return measurements;
}

/** Returns a message for the worst occurrence of each geometric defect in the movement. */
export function findDefects(demo: Pick<Demo, 'getPose' | 'createEquipment'>): string[] {
  const defects = new Map<string, { error: number; phase: number }>();
  let previousSkeleton = solveSkeleton(demo.getPose(0));
  for (let step = 0; step <= STEP_COUNT; step++) {
    const phase = step / STEP_COUNT;
    const pose = demo.getPose(phase);
    const skeleton = solveSkeleton(pose);
    const measurements = [
      ...measureReach(skeleton),
      ...measureJointSteps(previousSkeleton, skeleton),
      ...measurePenetration(skeleton, demo.createEquipment({ pose, skeleton, phase })),
    ];
    for (const { description, error, tolerance } of measurements)
      if (Number.isNaN(error) || error > (defects.get(description)?.error ?? tolerance))
        defects.set(description, { error, phase });
    previousSkeleton = skeleton;
  }
  return Array.from(
    defects,
    ([description, { error, phase }]) =>
      `${description} by ${error.toFixed(1)} cm at phase ${phase}`,
  );
}

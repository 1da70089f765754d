import { getDirection, getOrigin, measureDistance, movePoint, transformPoint } from '../math';
import { UPPER_ARM_LENGTH } from './dimensions';
import { plantFoot, poseArm, STANDING } from './posing';
import { solveSkeleton } from './skeleton';

const UPPER_ARM = getDirection(120, 20);
const POSE = {
  ...STANDING,
  ...poseArm(STANDING, { upperArm: UPPER_ARM, forearm: getDirection(200), thumb: [-1, 0, 0] }),
};

it('poseArm gives the upper arm the requested direction', () => {
  const { left } = solveSkeleton(POSE);

  const expectedElbow = movePoint(getOrigin(left.upperArm), UPPER_ARM, UPPER_ARM_LENGTH);
  expect(measureDistance(getOrigin(left.forearm), expectedElbow)).toBeLessThan(1);
});

it('plantFoot keeps the toes fixed while the heel lifts', () => {
  const [flatToe, bentToe] = [0, 40].map((heelLift) => {
    const { left } = solveSkeleton({ ...POSE, ...plantFoot([14, 0, 12], { heelLift }) });
    return transformPoint(left.toes, [0, 19, 0]);
  });

  expect(measureDistance(flatToe, bentToe)).toBeLessThan(0.5);
});

it('a spine twist to the left moves the right shoulder forward', () => {
  const { left, right } = solveSkeleton({ ...POSE, spineTwist: 30 });

  expect(getOrigin(right.upperArm)[2] - getOrigin(left.upperArm)[2]).toBeGreaterThan(15);
});

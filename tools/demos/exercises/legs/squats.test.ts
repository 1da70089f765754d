import { solveSkeleton } from '../../figure/skeleton';
import { getOrigin } from '../../math';
import { SQUAT_DEMOS } from './squats';

describe('front-squat', () => {
  it.each([0, 0.5, 1])('holds the elbows within 3 cm of shoulder height at phase %s', (phase) => {
    const { left } = solveSkeleton(SQUAT_DEMOS['front-squat'].getPose(phase));
    const [, shoulderY] = getOrigin(left.upperArm);
    const [, elbowY] = getOrigin(left.forearm);

    expect(Math.abs(shoulderY - elbowY)).toBeLessThan(3);
  });
});

import { toVector } from '../math';
import { Bend } from './Bend';

describe.each([
  [40, 0],
  [-15, 25],
  [0, -30],
])('a bend of %d° with a twist of %d°', (angle, twistAngle) => {
  const bend = new Bend(6, 34, angle, twistAngle);

  it.each([0, 20, 50])('restores a deformed point at y = %d', (y) => {
    const point = toVector([8, y, -5]);

    bend.deformPoint(point);
    bend.restorePoint(point);

    expect(point.distanceTo(toVector([8, y, -5]))).toBeCloseTo(0);
  });

  it('moves points beyond its end by endFrame', () => {
    const point = toVector([8, 50, -5]);
    const expected = point.clone().applyMatrix4(bend.endFrame);

    bend.deformPoint(point);

    expect(point.distanceTo(expected)).toBeCloseTo(0);
  });
});

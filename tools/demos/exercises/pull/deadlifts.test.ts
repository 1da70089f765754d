import { DEADLIFT_DEMOS } from './deadlifts';

describe.each(Object.entries(DEADLIFT_DEMOS))('%s', (_slug, demo) => {
  it('starts with its 45 cm plates on the floor', () => {
    const [, barY] = demo.getPose(0).grip;

    expect(barY).toBeCloseTo(22.5, 0);
  });

  it('keeps the bar within 3 cm of a vertical path', () => {
    const barZs = [0, 0.25, 0.5, 0.75, 1].map((phase) => demo.getPose(phase).grip[2]);

    expect(Math.max(...barZs) - Math.min(...barZs)).toBeLessThan(3);
  });
});

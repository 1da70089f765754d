import { buildSets } from '@test/builders';
import { convertFromKg, convertToKg, STANDARD_INCREMENT_KG } from './weight';
import { suggestDeload, suggestWeightIncrease } from './weightSuggestions';

const STALLED_REPS = [8, 7, 6];

describe.each([
  { unit: 'kg', weight: 72.5, increment: 2.5, deloadAmount: 7.5 },
  { unit: 'lb', weight: 185, increment: 5, deloadAmount: 20 },
] as const)('at $weight $unit', ({ unit, weight, increment, deloadAmount }) => {
  const weightKg = convertToKg(weight, unit);
  const incrementKg = STANDARD_INCREMENT_KG[unit];
  const targets = {
    sets: 3,
    repMin: 8,
    repMax: 12,
    weightKg,
    incrementKg,
    loadType: 'external',
  } as const;
  const assistedTargets = { ...targets, loadType: 'assisted' } as const;
  const convertSuggestion = (suggestedKg) => convertFromKg(suggestedKg, unit);

  describe('suggestWeightIncrease', () => {
    const topSets = buildSets(weightKg, [12, 13, 12]);

    it('suggests one increment after every set reached the top of the range', () => {
      expect(convertSuggestion(suggestWeightIncrease(targets, topSets))).toBe(weight + increment);
    });

    it('suggests less assistance for an assisted exercise', () => {
      expect(convertSuggestion(suggestWeightIncrease(assistedTargets, topSets))).toBe(
        weight - increment,
      );
    });

    it.each([
      ['an inexact imported weight', buildSets(weightKg - 0.0002, [12, 12, 12])],
      ['an extra set below the range', buildSets(weightKg, [12, 12, 12, 5])],
    ])('still suggests after %s', (_, lastSets) => {
      expect(convertSuggestion(suggestWeightIncrease(targets, lastSets))).toBe(weight + increment);
    });

    it.each([
      ['a set below the top', buildSets(weightKg, [12, 12, 11])],
      ['a partly done exercise', buildSets(weightKg, [12, 12])],
      ['a skipped exercise', []],
      ['sets at another weight', buildSets(weightKg - incrementKg, [12, 12, 12])],
    ])('suggests nothing after %s', (_, lastSets) => {
      expect(suggestWeightIncrease(targets, lastSets)).toBeNull();
    });

    it.each([targets, assistedTargets])('suggests nothing for $loadType weight 0', (base) => {
      expect(
        suggestWeightIncrease({ ...base, weightKg: 0 }, buildSets(0, [12, 12, 12])),
      ).toBeNull();
    });
  });

  describe('suggestDeload', () => {
    const buildResult = (reps, atKg = weightKg) => ({
      repMin: 8,
      workingSets: buildSets(atKg, reps),
    });
    const stalled = buildResult(STALLED_REPS);
    const threeStalled = [stalled, stalled, stalled];

    it('suggests about 10% less in whole increments after three stalled sessions', () => {
      expect(convertSuggestion(suggestDeload(targets, threeStalled))).toBe(weight - deloadAmount);
    });

    it('suggests more assistance for an assisted exercise', () => {
      expect(convertSuggestion(suggestDeload(assistedTargets, threeStalled))).toBe(
        weight + deloadAmount,
      );
    });

    it.each([
      ['two sessions', [stalled, stalled]],
      ['a gain in total reps', [buildResult([8, 7, 7]), stalled, stalled]],
      ['a session inside the range', [stalled, stalled, buildResult([8, 8, 8])]],
      ['a session at another weight', [stalled, stalled, buildResult(STALLED_REPS, 50)]],
      ['a session that had a lower range', [stalled, stalled, { ...stalled, repMin: 5 }]],
    ])('suggests nothing after %s', (_, results) => {
      expect(suggestDeload(targets, results)).toBeNull();
    });

    it('never suggests an external load of 0', () => {
      const results = threeStalled.map(() => buildResult(STALLED_REPS, incrementKg));
      expect(suggestDeload({ ...targets, weightKg: incrementKg }, results)).toBeNull();
    });
  });
});

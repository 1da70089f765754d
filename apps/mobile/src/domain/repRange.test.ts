import { setRepMax, setRepMin } from './repRange';

const RANGE = { repMin: 8, repMax: 12 };

it('keeps repMax when the new repMin is below it', () => {
  expect(setRepMin(RANGE, 6)).toEqual({ repMin: 6, repMax: 12 });
});

it('raises repMax to a greater repMin', () => {
  expect(setRepMin(RANGE, 15)).toEqual({ repMin: 15, repMax: 15 });
});

it('lowers repMin to a smaller repMax', () => {
  expect(setRepMax(RANGE, 5)).toEqual({ repMin: 5, repMax: 5 });
});

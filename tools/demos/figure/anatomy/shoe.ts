// The y axis runs from heel to toe, and the posterior radius is the instep.
import { bakeBodyPart } from './bakeBodyPart';

export const SHOE_UPPER = bakeBodyPart({
  exponent: 2.5,
  capHeights: [2.6, 5.5],
  sections: [
    [-3.6, 3.8, 3.8, 1, 8],
    [0, 4.2, 4.2, 1, 7.6],
    [4, 4.3, 4.2, 1, 7.8],
    [9, 4.6, 4.4, 1, 5.4],
    [12, 4.8, 4.6, 1, 4.2],
    [14, 4.6, 4.5, 1, 3.8],
  ],
});

export const SHOE_SOLE = bakeBodyPart({
  exponent: 6,
  capHeights: [3.6, 6.4],
  sections: [
    [-3.4, 4.3, 4.3, 1.6, 1.7],
    [4, 4.5, 4.4, 1.6, 1.3],
    [11, 5.2, 5, 1.6, 1],
    [13.7, 5, 4.9, 1.5, 1.2],
  ],
});

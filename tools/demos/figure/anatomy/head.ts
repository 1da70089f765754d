import { bakeBodyPart } from './bakeBodyPart';

export const NECK = bakeBodyPart({
  isSymmetric: true,
  capHeights: [3, 3],
  sections: [
    [0, 6.8, 6.8, 5.6, 6.8],
    [7, 5.8, 5.8, 5.3, 5.9],
    [13, 5.5, 5.5, 5.1, 5.6],
    [19, 5.6, 5.6, 5, 6.2],
  ],
  patches: [['relief', 0.5, 0.4, 2, '8,1 40,2 75,10 112,18 80,19 40,11']],
});

export const HEAD = bakeBodyPart({
  isSymmetric: true,
  exponent: 2.15,
  capHeights: [5.8, 8.2],
  sections: [
    [-5.8, 6.2, 6.2, 7.7, 6.4],
    [-1.7, 7.1, 7.1, 8.6, 8.2],
    [2.4, 7.5, 7.5, 9, 9.1],
  ],
  patches: [
    [
      'hair',
      0.2,
      0.9,
      0.9,
      '-30,4.4 0,3.8 38,4.6 58,3 76,0.6 92,2.6 116,1 145,-0.6 180,-0.6 215,0 215,16 90,17 -30,16',
    ],
  ],
});

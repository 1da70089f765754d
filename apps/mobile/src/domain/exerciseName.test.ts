import { getNameKey, getNameWords } from './exerciseName';

it('splits a name into lowercase words without accents or punctuation', () => {
  expect(getNameWords(`Müller's "21s" (E-Z Bar)`)).toEqual(['mullers', '21s', 'e', 'z', 'bar']);
});

it.each([
  ['Pull-Up', ' pullup '],
  ['Développé couché', 'DEVELOPPE COUCHE'],
  ['Dødløft', 'dodloft'],
  ['Farmer’s Walk', "farmer's walk"],
  ['ベンチ', 'ﾍﾞﾝﾁ'],
])('gives "%s" and "%s" the same key', (firstName, secondName) => {
  expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

it.each([
  ['ベンチ', 'ペンチ'],
  ['1.5 Squat', '15 Squat'],
  ['💪', '🦵'],
  ['???', '!!!'],
])('gives "%s" and "%s" different keys', (firstName, secondName) => {
  expect(getNameKey(firstName)).not.toBe(getNameKey(secondName));
});

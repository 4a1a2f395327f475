import fc from 'fast-check';
import { contrastOf, inkOn } from './contrast';
import { darkRoles, lightRoles } from './roles';

test.each([
  ['light', lightRoles],
  ['dark', darkRoles],
])('every text pair of the %s theme reaches 4.5:1', (_name, roles) => {
  const tones = Object.values(roles.tones);
  const inks = [roles.ink, roles.inkSoft, roles.accent, ...tones.map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => [roles.card, ...roles.canvas].map((ground) => [ink, ground])),
    ...tones.flatMap(({ ink, fill }) => [ink, roles.ink, roles.inkSoft].map((on) => [on, fill])),
    ...roles.button.map((fill) => [roles.onButton, fill]),
  ];
  expect(pairs.filter(([ink, ground]) => contrastOf(ink, ground) < 4.5)).toEqual([]);
});

test('an icon stands out on any line colour', () => {
  const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, (fill) => {
      expect(contrastOf(inkOn(fill), fill)).toBeGreaterThanOrEqual(3);
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { contrastRatio, readableColorOn } from './contrast';
import { darkColors, lightColors } from './colors';

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text pair of the %s theme reaches 4.5:1', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const inks = [colors.ink, colors.inkSoft, colors.accent, ...tones.map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => [colors.card, ...colors.canvas].map((ground) => [ink, ground])),
    ...tones.flatMap(({ ink, fill }) => [ink, colors.ink, colors.inkSoft].map((on) => [on, fill])),
    ...colors.button.map((fill) => [colors.onButton, fill]),
  ];
  expect(pairs.filter(([ink, ground]) => contrastRatio(ink, ground) < 4.5)).toEqual([]);
});

test('an icon stands out on any line colour', () => {
  const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, (fill) => {
      expect(contrastRatio(readableColorOn(fill), fill)).toBeGreaterThanOrEqual(3);
    }),
    { seed: 1 },
  );
});

import { PALETTES } from '@/constants/palette';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'] as const)('every %s text colour reaches 4.8:1 on its backgrounds', (scheme) => {
  const { well, page, card, ink, quiet, onFill, accents } = PALETTES[scheme];
  const colorPairs = [
    ...[ink, quiet].flatMap((color) => [well, page, card].map((background) => [color, background])),
    ...Object.values(accents).flatMap(({ color, wash }) =>
      [well, page, card, wash, onFill].map((background) => [color, background]),
    ),
  ];
  expect(colorPairs.filter((colors) => getContrast(colors) < 4.8)).toEqual([]);
});

import { darkColors, lightColors, tones } from './colors';

const PAIRS = [
  ...Object.values(tones).map(tone => [tone.foreground, tone.background]),
  ...['text', 'textSecondary', 'primaryText', 'dangerText'].flatMap(foreground => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ['onDanger', 'danger'],
];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    const levels = [foreground, background].map(name => getLuminance(colors[name]) + 0.05);

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
  });
});

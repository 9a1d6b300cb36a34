import { THEMES, TONES } from './themes';

function parseChannels(hexColor: string) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** WCAG relative luminance of `layers`, composited from the bottom one up. */
function getLuminance(layers: string[]) {
  let composite = [0, 0, 0];
  for (const { channels, alpha } of layers.map(parseChannels)) {
    composite = composite.map((below, index) => channels[index] * alpha + below * (1 - alpha));
  }
  const [red, green, blue] = composite.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundLayers: string[]) {
  const luminances = [
    getLuminance(backgroundLayers),
    getLuminance([...backgroundLayers, textColor]),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_FILL = [
  ['text', 'card'],
  ['secondary', 'card'],
  ['muted', 'card'],
  ['muted', 'background'],
  ['onAccent', 'accentFill'],
  ['inverseAccentText', 'text'],
  ...Object.values(TONES).map(({ text, tint }) => [text, tint]),
];

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors }) => {
  test.each(TEXT_ON_FILL)('%s on %s has a contrast of at least 4.5', (text, fill) => {
    expect(
      getContrastRatio(colors[text], [colors.background, colors[fill]]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

import { DARK_COLORS, LIGHT_COLORS } from '../colors';

function parseColor(color) {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

/** Composites `colors` from bottom to top and returns the WCAG relative luminance. */
function computeLuminance(colors) {
  const channels = colors
    .map(parseColor)
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    );
  const [red, green, blue] = channels.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_LAYERS = [
  ['background', 'textPrimary'],
  ['background', 'textSecondary'],
  ['background', 'accentText'],
  ['background', 'danger'],
  ['background', 'surfaceMuted', 'textSecondary'],
  ['background', 'surfaceMuted', 'surfaceSelected', 'accentText'],
  ['surface', 'textSecondary'],
  ['surface', 'accentContainer', 'accentText'],
  ['surface', 'accentContainer', 'textSecondary'],
  ['surface', 'successContainer', 'success'],
  ['surface', 'dangerContainer', 'danger'],
  ['surface', 'recordingContainer', 'recording'],
  ['accent', 'onAccent'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_schemeName, colors) => {
  test.each(TEXT_LAYERS.map((layers) => [layers]))('%j has a contrast of 4.5', (layerNames) => {
    const layers = layerNames.map((name) => colors[name]);
    const luminances = [computeLuminance(layers), computeLuminance(layers.slice(0, -1))];

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

import { avatarGradients, darkTheme, getTextTint, getToneFill, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColors(translucentColor, backgroundColor) {
  const foreground = parseChannels(translucentColor);
  const alpha = foreground[3];
  return parseChannels(backgroundColor).map((channel, index) => foreground[index] * alpha + channel * (1 - alpha));
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('%s theme', (_name, { colors, gradients }) => {
  describe.each(['background', 'surface'])('on the %s', (backgroundName) => {
    it.each(['text', 'textSecondary', ...TONES])('%s text has enough contrast', (colorName) => {
      expect(calculateContrast(colors[colorName], parseChannels(colors[backgroundName]))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    it.each(TONES)('a %s badge has enough contrast', (tone) => {
      const tint = blendColors(getTextTint(getToneFill(colors, tone)), colors[backgroundName]);

      expect(calculateContrast(colors[tone], tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it.each([
    ['placeholder', 'surface'],
    ['textSecondary', 'inset'],
    ['text', 'selection'],
  ])('%s has enough contrast on %s', (colorName, backgroundName) => {
    expect(calculateContrast(colors[colorName], parseChannels(colors[backgroundName]))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each([...gradients.primary, ...gradients.start])('a button label has enough contrast on %s', (fill) => {
    expect(calculateContrast(colors.onPrimary, parseChannels(fill))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each([...new Set(avatarGradients.flat())])('avatar initials have enough contrast on %s', (fill) => {
  expect(calculateContrast(darkTheme.colors.onBrand, parseChannels(fill))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

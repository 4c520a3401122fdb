import { AVATAR_TINTS, DARK_COLORS, GRADIENTS, LIGHT_COLORS, TIER_COLORS } from "./palette";
import { TONES } from "./tones";

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(colorPairs) {
  return colorPairs.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
  });
}

const pairAll = (textColors, backgrounds) =>
  textColors.flatMap((text) => backgrounds.map((background) => [text, background]));

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s text colors meet 4.5:1 on their surfaces", (scheme, colors) => {
  const colorPairs = [
    ...pairAll(
      [colors.text, colors.textSecondary, colors.primary, colors.error, colors.success],
      [colors.background, colors.card],
    ),
    ...Object.values(TONES).map((tone) => [colors[tone.foreground], colors[tone.background]]),
    [colors.onPrimary, colors.primary],
  ];

  expect(listLowContrastPairs(colorPairs)).toEqual([]);
});

// The axe scan cannot measure text on a gradient.
test("text meets 4.5:1 on every gradient stop and avatar tint", () => {
  const { navy, onNavy, onNavyGold, onNavySecondary } = LIGHT_COLORS;
  const colorPairs = [
    ...pairAll([onNavy, onNavySecondary, onNavyGold], GRADIENTS.navy),
    ...pairAll([navy], GRADIENTS.gold),
    ...Object.values(TIER_COLORS).flatMap(({ text, gradient }) => pairAll([text], gradient)),
    ...AVATAR_TINTS.map(({ text, background }) => [text, background]),
  ];

  expect(listLowContrastPairs(colorPairs)).toEqual([]);
});

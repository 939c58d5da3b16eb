import { categoryColors, darkColors, lightColors } from '@/design-system/tokens/colors';

/** Relative luminance, as WCAG 2.2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const CONTAINERS = ['primaryContainer', 'successContainer', 'warningContainer', 'dangerContainer'];

const BACKGROUNDS_BY_TEXT_ROLE = {
  textPrimary: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, ...CONTAINERS],
  primary: [...SURFACES, 'primaryContainer'],
  onPrimary: ['primary', 'engagement', 'representation', 'actionExpression'],
  onAccent: ['accent', 'warning'],
  successText: [...SURFACES, 'successContainer'],
  warningText: [...SURFACES, 'warningContainer'],
  dangerText: [...SURFACES, 'dangerContainer'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (textRole, backgroundRole) => {
    expect(getContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('gives inputBorder on %s a contrast of at least 3', (role) => {
    expect(getContrastRatio(colors.inputBorder, colors[role])).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.values(categoryColors).flatMap(({ fill, tint }) => [fill, tint]))(
    'gives onAccent on the category colour %s a contrast of at least 4.5',
    (hexColor) => {
      expect(getContrastRatio(colors.onAccent, hexColor)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

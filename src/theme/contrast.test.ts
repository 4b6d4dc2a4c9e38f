import { avatarColors } from './colors';
import { gradients } from './gradients';
import { themes } from './themes';

const channels = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

const mix = (from, to, share) =>
  channels(from).map(
    (value, index) => value + (channels(to)[index] - value) * share,
  );

function luminance(color) {
  const [red, green, blue] = (Array.isArray(color) ? color : channels(color))
    .map(value => value / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const pairs = (fronts, grounds) =>
  fronts.flatMap(front => grounds.map(ground => [front, ground]));
const surfaces = ['page', 'card', 'tint'];

const textPairs = [
  ...pairs(
    ['ink', 'muted', 'hint', 'action', 'success', 'warning', 'error'],
    surfaces,
  ),
  ...pairs(
    ['ink', 'muted'],
    ['successTint', 'warningTint', 'errorTint', 'divider', 'track'],
  ),
  ...['success', 'warning', 'error'].map(tone => [tone, `${tone}Tint`]),
  ...pairs(['onAction'], ['action', 'error', 'success']),
  ...pairs(['white'], ['yes', 'no', 'accent', 'onWhite']),
  ['onInverse', 'inverse'],
];

test('black on white measures 21:1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test.each(textPairs)('%s text on %s reaches 4.5:1', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...pairs(['brand', 'outline'], surfaces), ['star', 'card']])(
    'a %s shape on %s reaches 3:1',
    (shape, ground) => {
      expect(contrast(colors[shape], colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(avatarColors)('a white initial reads on %s', color => {
  expect(contrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
});

test.each([0, 0.25, 0.5, 0.75, 1])(
  'white text reads at %d of the way along the gradient',
  share => {
    expect(
      contrast('#FFFFFF', mix(...gradients.action, share)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

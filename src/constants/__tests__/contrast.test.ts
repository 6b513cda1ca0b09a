import { getLuminance } from '../../../test/support/color';
import { COLORS } from '../tokens';

const MIN_CONTRAST = 4.5;

const parseHex = (hex: string) =>
  [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));

/** `overlay` is a translucent white, such as `COLORS.card`. */
function blendOverlay(background: number[], overlay: string) {
  const alpha = parseFloat(overlay.split(',')[3]);
  return background.map((channel) => Math.round(channel + (255 - channel) * alpha));
}

const getContrast = (lighter: number[], darker: number[]) =>
  (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

const cardOnCloud = blendOverlay(parseHex(COLORS.cloud), COLORS.card);

test.each([
  'ink',
  'muted',
  'accent',
  'danger',
  'feed',
  'sleep',
  'diaper',
  'health',
  'play',
] as const)('%s text is readable on the lightest background, a card over a cloud', (tone) => {
  expect(getContrast(parseHex(COLORS[tone]), cardOnCloud)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('the selected segment of a control in that card is readable', () => {
  const segment = blendOverlay(blendOverlay(cardOnCloud, COLORS.card), COLORS.selected);
  expect(getContrast(parseHex(COLORS.ink), segment)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('the label of a filled button is readable', () => {
  expect(getContrast(parseHex(COLORS.gold), parseHex(COLORS.night))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

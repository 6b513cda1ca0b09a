const LINEAR_LEVELS = Array.from({ length: 256 }, (_, byte) => {
  const level = byte / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
});

/** Returns the WCAG relative luminance, 0 to 1, of the RGB bytes at `offset` in `channels`. */
export const getLuminance = (channels: ArrayLike<number>, offset = 0) =>
  0.2126 * LINEAR_LEVELS[channels[offset]] +
  0.7152 * LINEAR_LEVELS[channels[offset + 1]] +
  0.0722 * LINEAR_LEVELS[channels[offset + 2]];

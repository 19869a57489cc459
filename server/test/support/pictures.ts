import sharp from 'sharp';

/** A plain picture, for the caller to encode: `picture(80, 60).jpeg().toBuffer()`. */
export const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

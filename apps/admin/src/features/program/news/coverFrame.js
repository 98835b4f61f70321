export const COVER_FRAME = { aspectRatio: 16 / 9, objectFit: 'cover' };

export const MAX_BATCH_SIZE = 30;
export const MAX_TEXT_LENGTH = 50_000;
/** Exclusive: an image of exactly 10 MB is rejected. */
export const IMAGE_BYTE_LIMIT = 10_000_000;

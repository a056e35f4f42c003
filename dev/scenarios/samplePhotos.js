import portraits from './portraits.json';

/** Base64 content by file name. */
export const SAMPLE_PHOTOS = {
  'rosa.jpg': portraits[0],
  'sam.jpg': portraits[1],
  'lily.jpg': portraits[2],
};

import objectPhotos from './objectPhotos.json';
import portraits from './portraits.json';

/** Base64 content by file name, in landscape, portrait and square shapes. */
export const SAMPLE_PHOTOS = {
  'rosa.jpg': portraits[0],
  'sam.jpg': portraits[1],
  'lily.jpg': portraits[2],
  'tom.jpg': portraits[3],
  'anna.jpg': portraits[4],
  'jose.jpg': portraits[5],
  ...objectPhotos,
};

import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';

/** Each color has its own icon, so that no pad relies on color alone. */
export const PADS = {
  Red: { fillColor: 'pad-red', textColor: 'on-pad', icon: faHeart },
  Blue: { fillColor: 'pad-blue', textColor: 'on-pad', icon: faDroplet },
  Green: { fillColor: 'pad-green', textColor: 'on-pad', icon: faLeaf },
  Yellow: { fillColor: 'pad-yellow', textColor: 'on-piece', icon: faStar },
};

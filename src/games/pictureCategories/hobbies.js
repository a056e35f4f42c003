import Paints from 'fluentui-emoji/icons/flat/artist-palette.svg';
import Books from 'fluentui-emoji/icons/flat/books.svg';
import Camera from 'fluentui-emoji/icons/flat/camera.svg';
import Chess from 'fluentui-emoji/icons/flat/chess-pawn.svg';
import Kite from 'fluentui-emoji/icons/flat/kite.svg';
import Newspaper from 'fluentui-emoji/icons/flat/newspaper.svg';
import Needle from 'fluentui-emoji/icons/flat/sewing-needle.svg';
import Thread from 'fluentui-emoji/icons/flat/thread.svg';
import Yarn from 'fluentui-emoji/icons/flat/yarn.svg';

export default {
  Books,
  Camera,
  Chess,
  Kite,
  Needle,
  Newspaper,
  Paints,
  Thread,
  Yarn,
};

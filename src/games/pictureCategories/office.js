import Briefcase from 'fluentui-emoji/icons/flat/briefcase.svg';
import Crayon from 'fluentui-emoji/icons/flat/crayon.svg';
import Envelope from 'fluentui-emoji/icons/flat/envelope.svg';
import Folder from 'fluentui-emoji/icons/flat/file-folder.svg';
import Pen from 'fluentui-emoji/icons/flat/pen.svg';
import Pencil from 'fluentui-emoji/icons/flat/pencil.svg';
import Pushpin from 'fluentui-emoji/icons/flat/pushpin.svg';
import Scissors from 'fluentui-emoji/icons/flat/scissors.svg';

export default {
  Briefcase,
  Crayon,
  Envelope,
  Folder,
  Pen,
  Pencil,
  Pushpin,
  Scissors,
};

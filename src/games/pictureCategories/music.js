import Accordion from 'fluentui-emoji/icons/flat/accordion.svg';
import Banjo from 'fluentui-emoji/icons/flat/banjo.svg';
import Drum from 'fluentui-emoji/icons/flat/drum.svg';
import Flute from 'fluentui-emoji/icons/flat/flute.svg';
import Guitar from 'fluentui-emoji/icons/flat/guitar.svg';
import Maracas from 'fluentui-emoji/icons/flat/maracas.svg';
import Piano from 'fluentui-emoji/icons/flat/musical-keyboard.svg';
import Saxophone from 'fluentui-emoji/icons/flat/saxophone.svg';
import Trumpet from 'fluentui-emoji/icons/flat/trumpet.svg';
import Violin from 'fluentui-emoji/icons/flat/violin.svg';

export default {
  name: 'Music',
  items: [
    { name: 'Accordion', picture: Accordion },
    { name: 'Banjo', picture: Banjo },
    { name: 'Drum', picture: Drum },
    { name: 'Flute', picture: Flute },
    { name: 'Guitar', picture: Guitar },
    { name: 'Maracas', picture: Maracas },
    { name: 'Piano', picture: Piano },
    { name: 'Saxophone', picture: Saxophone },
    { name: 'Trumpet', picture: Trumpet },
    { name: 'Violin', picture: Violin },
  ],
};

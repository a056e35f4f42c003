import Backpack from 'fluentui-emoji/icons/flat/backpack.svg';
import Cap from 'fluentui-emoji/icons/flat/billed-cap.svg';
import Crown from 'fluentui-emoji/icons/flat/crown.svg';
import Handbag from 'fluentui-emoji/icons/flat/handbag.svg';
import HighHeel from 'fluentui-emoji/icons/flat/high-heeled-shoe.svg';
import Boot from 'fluentui-emoji/icons/flat/hiking-boot.svg';
import Suitcase from 'fluentui-emoji/icons/flat/luggage.svg';
import DressShoe from 'fluentui-emoji/icons/flat/mans-shoe.svg';
import Ring from 'fluentui-emoji/icons/flat/ring.svg';
import Sneaker from 'fluentui-emoji/icons/flat/running-shoe.svg';
import TopHat from 'fluentui-emoji/icons/flat/top-hat.svg';
import SunHat from 'fluentui-emoji/icons/flat/womans-hat.svg';

export default {
  Backpack,
  Boot,
  Cap,
  Crown,
  'Dress shoe': DressShoe,
  Handbag,
  'High heel': HighHeel,
  Ring,
  Sneaker,
  Suitcase,
  'Sun hat': SunHat,
  'Top hat': TopHat,
};

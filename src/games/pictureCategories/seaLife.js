import Crab from 'fluentui-emoji/icons/flat/crab.svg';
import Dolphin from 'fluentui-emoji/icons/flat/dolphin.svg';
import Jellyfish from 'fluentui-emoji/icons/flat/jellyfish.svg';
import Octopus from 'fluentui-emoji/icons/flat/octopus.svg';
import Seal from 'fluentui-emoji/icons/flat/seal.svg';
import Shark from 'fluentui-emoji/icons/flat/shark.svg';
import Whale from 'fluentui-emoji/icons/flat/spouting-whale.svg';
import Fish from 'fluentui-emoji/icons/flat/tropical-fish.svg';

export default {
  Crab,
  Dolphin,
  Fish,
  Jellyfish,
  Octopus,
  Seal,
  Shark,
  Whale,
};

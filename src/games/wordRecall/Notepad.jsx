import { View } from 'react-native';
import AppText from '../../components/AppText';
import { FadeIn } from '../../components/FadeIn';
import { createRange } from '../../utils/arrays';
import Piece from '../common/Piece';
import { useGameTextScale } from '../common/useGameTextScale';

const RING_COUNT = 6;
const MAX_HEIGHT_RATIO = 1.2;
// The width of a notepad that holds the widest word at its full size.
const UNSCALED_WIDTH = 320;

/** Shows the word at `wordIndex`, or an empty line for -1. */
const Notepad = ({ width, height, title, words, wordIndex }) => {
  const maxScale = useGameTextScale();

  return (
    <View
      aria-hidden
      className="pt-3.5"
      style={{ width, height: Math.min(height, width * MAX_HEIGHT_RATIO) }}
    >
      <Piece className="flex-1">
        <View className="rounded-t-[18px] bg-piece-header px-2 pb-4 pt-8">
          <AppText
            variant="heading"
            color="piece"
            maxScale={maxScale}
            className="text-center"
          >
            {title}
          </AppText>
        </View>
        <View className="flex-[3] items-center justify-end">
          <FadeIn key={wordIndex}>
            <AppText
              variant="word"
              color="piece-accent"
              maxScale={width / UNSCALED_WIDTH}
            >
              {words[wordIndex]}
            </AppText>
          </FadeIn>
        </View>
        <View className="mx-7 flex-[2] flex-row items-center justify-center gap-2 border-t-[3px] border-piece-inset">
          {words.map((word, index) => (
            <View
              key={word}
              className={`h-4 w-4 rounded-full border-2 ${index <= wordIndex ? 'border-piece-accent bg-piece-accent' : 'border-piece-outline'}`}
            />
          ))}
        </View>
      </Piece>
      <View className="absolute inset-x-0 top-0 flex-row justify-evenly">
        {createRange(RING_COUNT).map(index => (
          <View key={index} className="h-8 w-3 rounded-full bg-piece-inset" />
        ))}
      </View>
    </View>
  );
};

export default Notepad;

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScrollContext } from '../context/ScrollContext';
import { selectSavedRecordId } from '../store/editorSlice';
import AppText from './AppText';
import Icon from './Icon';

/**
 * Frames `children` with the label "Saved" if an editor has just saved the
 * record `id`, until the screen is left. In a `Screen` it also scrolls into view.
 */
const SavedMarker = ({ id, children }) => {
  const isSaved = useSelector(state => selectSavedRecordId(state) === id);
  const scrollController = useContext(ScrollContext);
  const frameRef = useRef(null);

  return (
    <View
      ref={frameRef}
      className={
        isSaved ? 'rounded-[26px] border-2 border-primary bg-primary-tint' : ''
      }
    >
      {isSaved && (
        <View
          className="flex-row items-center gap-2 px-4 py-1.5"
          onLayout={() =>
            scrollController?.revealElement(frameRef.current, 'top')
          }
        >
          <Icon icon={faCircleCheck} color="primary" />
          <AppText weight="bold" color="primary">
            Saved
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
};

export default SavedMarker;

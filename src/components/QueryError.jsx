import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Button from './Button';
import NoticeCard from './NoticeCard';

const MESSAGE = "Couldn't load this. Nothing has been changed.";

const QueryError = ({ onRetry }) => {
  useAnnouncement(MESSAGE);

  return (
    <View className="grow justify-center">
      <NoticeCard icon={faRotateRight} accent="amber" message={MESSAGE}>
        <Button label="Try again" onPress={onRetry} />
      </NoticeCard>
    </View>
  );
};

export default QueryError;

import { useSelector } from 'react-redux';
import { selectSettings } from '../store/settingsSlice';
import { useAnnouncement } from './useAnnouncement';

/** Announces instructions or a result if voice guidance is on. */
export const useVoiceGuidance = text => {
  const { voiceGuidance } = useSelector(selectSettings);

  useAnnouncement(voiceGuidance ? text : null);
};

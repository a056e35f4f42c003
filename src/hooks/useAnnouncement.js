import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Announces `text` to the screen reader when it changes, unless it is empty. */
export const useAnnouncement = text => {
  const { accessibility } = useServices();

  useEffect(() => {
    if (text) {
      accessibility.announce(text);
    }
  }, [accessibility, text]);
};

import { useContext, useEffect, useRef } from 'react';
import { ScrollContext } from '../context/ScrollContext';

/** Returns a ref whose element scrolls into view when `isVisible` turns true. */
export const useRevealOnAppear = isVisible => {
  const { revealElement } = useContext(ScrollContext);
  const elementRef = useRef(null);
  const wasVisibleRef = useRef(isVisible);

  useEffect(() => {
    if (isVisible && !wasVisibleRef.current) {
      revealElement(elementRef.current);
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible, revealElement]);

  return elementRef;
};

import { useEffect, useRef } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';

// The platform ignores a focus request for a view that is not on screen yet.
const FOCUS_DELAY_MS = 150;

/**
 * Returns a ref. Its element takes the screen reader's focus on mount and each
 * time `focusKey` changes.
 */
export const useAccessibilityFocus = focusKey => {
  const { accessibility } = useServices();
  const { isScreenReaderEnabled } = useAppearance();
  const elementRef = useRef(null);

  useEffect(() => {
    if (!isScreenReaderEnabled) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (elementRef.current) {
        accessibility.focus(elementRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [accessibility, isScreenReaderEnabled, focusKey]);

  return elementRef;
};

import { AccessibilityInfo, Dimensions } from 'react-native';
import { accessibility } from './accessibility';

const setFontScale = fontScale =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

describe('subscribe', () => {
  const handlersByEvent = new Map();
  let listener;
  let unsubscribe;

  beforeEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    AccessibilityInfo.addEventListener.mockImplementation((event, handler) => {
      handlersByEvent.set(event, handler);
      return { remove: () => handlersByEvent.delete(event) };
    });
    listener = jest.fn();
    unsubscribe = accessibility.subscribe(listener);
  });

  afterEach(() => unsubscribe());

  test('reports the current system settings', () => {
    expect(listener).toHaveBeenCalledWith({ isScreenReaderEnabled: true });
    expect(listener).toHaveBeenCalledWith({ isReduceMotionEnabled: false });
  });

  test('reports that the screen reader stopped', () => {
    handlersByEvent.get('screenReaderChanged')(false);

    expect(listener).toHaveBeenLastCalledWith({ isScreenReaderEnabled: false });
  });

  test('reports that reduced motion was enabled', () => {
    handlersByEvent.get('reduceMotionChanged')(true);

    expect(listener).toHaveBeenLastCalledWith({ isReduceMotionEnabled: true });
  });

  test('reports a new font scale', () => {
    setFontScale(1.5);

    expect(listener).toHaveBeenLastCalledWith({ fontScale: 1.5 });
  });

  test('stops listening after unsubscribing', () => {
    unsubscribe();
    setFontScale(1.8);

    expect(handlersByEvent.size).toBe(0);
    expect(listener).not.toHaveBeenCalledWith({ fontScale: 1.8 });
  });
});

test('queues an announcement behind the current one', () => {
  accessibility.announce('You found 6 of 8');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('You found 6 of 8', { queue: true });
});

test('sends the focus event to the element', () => {
  const element = { nativeTag: 12 };

  accessibility.focus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    element,
    'focus',
  );
});

import {act, renderHook} from '@testing-library/react-native';
import {useAutoplay} from './useAutoplay';

const IN_VIEW = {isInView: true, isMotionReduced: false};

const onAdvance = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onAdvance.mockClear();
});

const renderAutoplay = (conditions = {}) =>
  renderHook(() => useAutoplay({...IN_VIEW, ...conditions}, onAdvance)).result;

const countAdvancesAfter = (durationMs: number) => {
  jest.advanceTimersByTime(durationMs);
  return onAdvance.mock.calls.length;
};

test('advances every 4 s', () => {
  renderAutoplay();

  expect([3999, 1, 4000].map(countAdvancesAfter)).toEqual([0, 1, 2]);
});

test.each([
  ['out of view', {isInView: false}],
  ['with reduced motion', {isMotionReduced: true}],
])('does not advance %s', (_title, conditions) => {
  renderAutoplay(conditions);

  expect(countAdvancesAfter(60_000)).toBe(0);
});

test.each(['setIsPaused', 'setIsPressed', 'setIsDragged'])(
  'does not advance after %s(true)',
  setterName => {
    const autoplay = renderAutoplay();

    act(() => autoplay.current[setterName](true));

    expect(countAdvancesAfter(60_000)).toBe(0);
  },
);

test('waits a full interval after a touch ends', () => {
  const autoplay = renderAutoplay();
  jest.advanceTimersByTime(3000);

  act(() => autoplay.current.setIsPressed(true));
  act(() => autoplay.current.setIsPressed(false));

  expect([3999, 1].map(countAdvancesAfter)).toEqual([0, 1]);
});

test('plays on request despite reduced motion', () => {
  const autoplay = renderAutoplay({isMotionReduced: true});

  act(() => autoplay.current.setIsPaused(false));

  expect(countAdvancesAfter(4000)).toBe(1);
});

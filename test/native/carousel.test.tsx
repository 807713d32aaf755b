import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { Carousel } from '@/components/shorts/Carousel';

const CARD_COUNT = 148;

beforeEach(() => jest.useFakeTimers());

function renderCarousel(currentIndex: number) {
  const onIndexChange = jest.fn();
  render(
    <Carousel
      currentIndex={currentIndex}
      cardCount={CARD_COUNT}
      onIndexChange={onIndexChange}
      renderCard={(index) => <Text>{`Card ${index}`}</Text>}
    />,
    { wrapper: GestureHandlerRootView },
  );
  return onIndexChange;
}

test('only the current card and its neighbours are mounted', () => {
  renderCarousel(70);
  expect(screen.getAllByText(/^Card/, { includeHiddenElements: true })).toHaveLength(3);
});

test('a screen reader finds the current card alone', () => {
  renderCarousel(70);
  expect(screen.getByText(/^Card/)).toHaveTextContent('Card 70');
});

test.each([
  { name: 'a long drag advances', index: 5, translationX: -400, velocityX: 0, expectedIndex: 6 },
  { name: 'a short drag returns', index: 5, translationX: -30, velocityX: 0, expectedIndex: 5 },
  { name: 'a fast fling moves by one card', index: 5, translationX: 30, velocityX: 20_000, expectedIndex: 4 },
  {
    name: 'a drag before the first card returns',
    index: 0,
    translationX: 400,
    velocityX: 0,
    expectedIndex: 0,
  },
])('$name', async ({ index, translationX, velocityX, expectedIndex }) => {
  const onIndexChange = renderCarousel(index);
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  fireGestureHandler(gesture, [{ state: State.ACTIVE }, { state: State.END, translationX, velocityX }]);
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(onIndexChange).toHaveBeenCalledWith(expectedIndex);
});

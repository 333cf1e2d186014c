import {act, render, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {ListItemsContext, SlidingCell} from './SlidingCell';

const ROW_HEIGHT = 60;

function buildCell(itemKeys, index) {
  return (
    <ListItemsContext value={itemKeys.map(key => ({key}))}>
      <SlidingCell
        testID="cell"
        index={index}
        style={{top: index * ROW_HEIGHT}}
      />
    </ListItemsContext>
  );
}

async function getOffsetAfter(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return getAnimatedStyle(screen.getByTestId('cell')).transform[0].translateY;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(buildCell(['tea', 'bread'], 1));
});

it('slides up when the item above is deleted', async () => {
  screen.rerender(buildCell(['bread'], 0));

  expect(await getOffsetAfter(80)).toBeGreaterThan(0);
});

it('slides down when an item is inserted above', async () => {
  screen.rerender(buildCell(['bus', 'tea', 'bread'], 2));

  expect(await getOffsetAfter(80)).toBeLessThan(0);
});

it('ends at the position that the list sets', async () => {
  screen.rerender(buildCell(['bread'], 0));

  expect(await getOffsetAfter(300)).toBe(0);
});

it('does not slide when it is recycled for another item', async () => {
  screen.rerender(buildCell(['tea', 'bread'], 0));

  expect(await getOffsetAfter(80)).toBe(0);
});

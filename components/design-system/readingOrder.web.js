import { useRef } from 'react';
import { View } from 'react-native';

const SETTLE_MS = 100;

const Cell = ({ index, ...viewProps }) => <View dataSet={{ row: index }} {...viewProps} />;

function sortCells(page) {
  const cells = [...page.querySelectorAll('[data-row]')];
  const sorted = [...cells].sort((left, right) => left.dataset.row - right.dataset.row);
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // Moving a cell would take its focus away, so the others move around that one.
  const anchor = Math.max(
    0,
    sorted.findIndex((cell) => cell.matches(':focus-within, :active')),
  );
  sorted[anchor].before(...sorted.slice(0, anchor));
  sorted[anchor].after(...sorted.slice(anchor + 1));
}

/** FlashList reuses cells where they stand in the page, but the Tab key and screen readers follow that order. */
export function useReadingOrder(list) {
  const timer = useRef(null);
  return {
    CellRendererComponent: Cell,
    onCommitLayoutEffect() {
      clearTimeout(timer.current);
      timer.current = setTimeout(
        () => list.current && sortCells(list.current.getScrollableNode()),
        SETTLE_MS,
      );
    },
  };
}

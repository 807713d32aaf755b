import { useState } from 'react';

/** In screenfuls, as FlatList counts them. */
const INITIAL_WINDOW_SIZE = 1.5;
const SCROLLED_WINDOW_SIZE = 5;

/** FlatList props for a tab, which mounts in the background: it renders little more than a screenful until it is scrolled. */
export function useGrowingWindow(): { windowSize: number; onScroll: () => void } {
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  return { windowSize, onScroll: () => setWindowSize(SCROLLED_WINDOW_SIZE) };
}

import type { ReactElement } from 'react';

/** A horizontal pager that fills its parent. Each child is one page and has a key. */
export interface PagerProps {
  pageIndex: number;
  /** Called when a swipe settles on another page. */
  onPageChange(pageIndex: number): void;
  /** false moves to a new pageIndex without sliding, for Reduce Motion. */
  isAnimated: boolean;
  isSwipeEnabled: boolean;
  children: ReactElement[];
}

import { useLayoutEffect, useRef, type ReactElement, type UIEvent } from 'react';
import type { PagerProps } from '../../../app/services/Pager';
import './BrowserPager.css';

/** Pages with CSS scroll snapping, so that touch and trackpad swipes are the browser's own. */
export function BrowserPager({
  pageIndex,
  onPageChange,
  isAnimated,
  isSwipeEnabled,
  children,
}: PagerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasMountedRef = useRef(false);

  useLayoutEffect(() => {
    containerRef.current?.scrollTo({
      left: pageIndex * containerRef.current.clientWidth,
      behavior: isAnimated && hasMountedRef.current ? 'smooth' : 'instant',
    });
    hasMountedRef.current = true;
  }, [pageIndex, isAnimated]);

  function reportSettledPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const settledIndex = Math.round(currentTarget.scrollLeft / currentTarget.clientWidth);
    if (settledIndex !== pageIndex) {
      onPageChange(settledIndex);
    }
  }

  return (
    <div
      ref={containerRef}
      className="pager"
      style={{ overflowX: isSwipeEnabled ? 'auto' : 'hidden' }}
      onScrollEnd={reportSettledPage}
    >
      {children.map((page, index) => (
        <div
          key={page.key}
          className="pager-page"
          inert={index !== pageIndex}
          aria-hidden={index !== pageIndex}
        >
          {page}
        </div>
      ))}
    </div>
  );
}

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';
import type { PagerProps } from '../services/Pager';

export function Pager({
  pageIndex,
  onPageChange,
  isAnimated,
  isSwipeEnabled,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex === nativePageIndex.current) return;
    nativePageIndex.current = pageIndex;
    // "direct" skips the pages in between, so none of them is reported as selected.
    if (isAnimated) pagerRef.current?.setPage(pageIndex, { animation: 'direct' });
    else pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex, isAnimated]);

  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
    if (nativeEvent.position === nativePageIndex.current) return;
    nativePageIndex.current = nativeEvent.position;
    onPageChange(nativeEvent.position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      scrollEnabled={isSwipeEnabled}
      onPageSelected={handlePageSelected}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});

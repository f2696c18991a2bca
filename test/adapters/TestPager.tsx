import { View } from 'react-native';
import type { PagerProps } from '../../app/services/Pager';

/** Mounts every page and hides all but one. To swipe: fireEvent(pager, 'pageChange', pageIndex). */
export function TestPager({ pageIndex, children }: PagerProps) {
  return (
    <View testID="pager">
      {children.map((page, index) => (
        <View key={page.key} style={{ display: index === pageIndex ? 'flex' : 'none' }}>
          {page}
        </View>
      ))}
    </View>
  );
}

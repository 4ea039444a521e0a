import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

interface MediaPagerProps<Item> {
  items: Item[];
  index: number;
  height: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderItem: (item: Item, isCurrent: boolean) => ReactNode;
}

/** Window-wide pages. Only the page at `index` and its neighbors are mounted, so only they download. */
export function MediaPager<Item>(props: MediaPagerProps<Item>): ReactNode {
  const { items, index, height, isScrollEnabled = true, onIndexChange, renderItem } = props;
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Item>>(null);
  const initialIndex = useRef(index);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (index !== scrolledIndex.current) listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offsetX: number): void {
    const nearestIndex = Math.max(0, Math.min(Math.round(offsetX / width), items.length - 1));
    if (nearestIndex === scrolledIndex.current) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && items.length > 1}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex.current}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_items, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      renderItem={({ item, index: itemIndex }) => (
        <View aria-hidden={itemIndex !== index} className="overflow-hidden" style={{ width, height }}>
          {renderItem(item, itemIndex === index)}
        </View>
      )}
    />
  );
}

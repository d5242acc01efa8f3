import type { DocumentDetail, Page } from '@drawerful/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { MIN_SCALE, type Size } from '../../utils/zoom';
import { PageSlide } from './PageSlide';

/** In viewport widths: the displayed page and one on each side. */
const RENDER_WINDOW_SIZE = 3;

interface PageListProps {
  document: DocumentDetail;
  viewportSize: Size;
  position: number;
  scale: number;
  onPositionChange(position: number): void;
  onScaleChange(scale: number): void;
}

export function PageList({
  document,
  viewportSize,
  position,
  scale,
  onPositionChange,
  onScaleChange,
}: PageListProps): ReactElement {
  const listRef = useRef<FlatList<Page>>(null);
  const scrolledPositionRef = useRef(position);
  const [initialPosition] = useState(position);
  const { width } = viewportSize;

  useEffect(() => {
    if (scrolledPositionRef.current === position) return;
    scrolledPositionRef.current = position;
    listRef.current?.scrollToIndex({ index: position, animated: false });
  }, [position]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    const nearestPosition = Math.round(contentOffset.x / width);
    const isValid = layoutMeasurement.width > 0 && nearestPosition in document.pages;
    if (!isValid || nearestPosition === scrolledPositionRef.current) return;
    scrolledPositionRef.current = nearestPosition;
    onPositionChange(nearestPosition);
  }

  return (
    <FlatList
      ref={listRef}
      data={document.pages}
      keyExtractor={(page) => String(page.index)}
      horizontal
      pagingEnabled
      scrollEnabled={scale === MIN_SCALE}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialPosition}
      initialNumToRender={1}
      windowSize={RENDER_WINDOW_SIZE}
      getItemLayout={(_pages, index) => ({ index, length: width, offset: width * index })}
      onScroll={handleScroll}
      renderItem={({ item, index }) => (
        <PageSlide
          documentId={document.id}
          page={item}
          label={`Page ${index + 1} of ${document.name}`}
          viewportSize={viewportSize}
          isActive={index === position}
          scale={index === position ? scale : MIN_SCALE}
          onScaleChange={(nextScale) => {
            if (index === position) onScaleChange(nextScale);
          }}
        />
      )}
    />
  );
}

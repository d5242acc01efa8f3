import type { DocumentDetail } from '@drawerful/contract';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { MIN_SCALE, type Size } from '../../utils/zoom';
import { PageSlide } from './PageSlide';

/** The number of pages rendered on each side of the displayed page. */
const OVERSCAN_COUNT = 1;
const SCROLL_THROTTLE_MS = 16;

interface PageListProps {
  document: DocumentDetail;
  viewportSize: Size;
  position: number;
  scale: number;
  isTopAligned: boolean;
  onPositionChange(position: number): void;
  onScaleChange(scale: number): void;
}

/**
 * Renders only the pages around `position`. FlatList is unsuitable: it renders a distant page after
 * scrolling to it, and CSS scroll snapping cannot stop on a page that is not rendered.
 */
export function PageList({
  document,
  viewportSize,
  position,
  scale,
  isTopAligned,
  onPositionChange,
  onScaleChange,
}: PageListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledPositionRef = useRef(0);
  const { width } = viewportSize;
  const pageCount = document.pages.length;
  const firstPosition = Math.max(0, position - OVERSCAN_COUNT);
  const renderedPages = document.pages.slice(firstPosition, position + OVERSCAN_COUNT + 1);

  // Reads the ref, because a layout event can reach the handler of an earlier render.
  const scrollToPosition = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrolledPositionRef.current * width, animated: false });
  }, [width]);

  useLayoutEffect(() => {
    // A position that came from a swipe must not interrupt that swipe.
    if (scrolledPositionRef.current === position) return;
    scrolledPositionRef.current = position;
    scrollToPosition();
  }, [position, scrollToPosition]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    const isHidden = layoutMeasurement.width === 0;
    const nearestPosition = Math.max(
      0,
      Math.min(pageCount - 1, Math.round(contentOffset.x / width)),
    );
    if (isHidden || nearestPosition === scrolledPositionRef.current) return;
    scrolledPositionRef.current = nearestPosition;
    onPositionChange(nearestPosition);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={scale === MIN_SCALE}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ width: pageCount * width, paddingLeft: firstPosition * width }}
      onLayout={scrollToPosition}
      onScroll={handleScroll}
    >
      {renderedPages.map((page, offset) => {
        const pagePosition = firstPosition + offset;
        const isActive = pagePosition === position;
        return (
          <PageSlide
            key={`${page.index} ${page.rotation}`}
            documentId={document.id}
            page={page}
            label={`Page ${pagePosition + 1} of ${document.name}`}
            viewportSize={viewportSize}
            isActive={isActive}
            scale={isActive ? scale : MIN_SCALE}
            isTopAligned={isTopAligned}
            onScaleChange={(nextScale) => {
              if (isActive) onScaleChange(nextScale);
            }}
          />
        );
      })}
    </ScrollView>
  );
}

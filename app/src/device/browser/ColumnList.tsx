import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CSSProperties, ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { ColumnListProps } from '../components';
import { FastScrollingContext, useIsScrollingFast } from './fastScrolling';
import { useVirtualRows } from './useVirtualRows';

/** `onEndReached` is called once at most this many rows follow the last rendered one. */
const END_THRESHOLD_ROW_COUNT = 8;

interface RowProps extends Pick<ColumnListProps, 'renderRow' | 'rowGap'> {
  ref: Ref<HTMLDivElement>;
  index: number;
}

const Row = memo(function Row({ ref, index, renderRow, rowGap }: RowProps): ReactElement {
  return (
    <div ref={ref} data-index={index} style={{ ...rowStyle, paddingBottom: rowGap }}>
      {renderRow(index)}
    </div>
  );
});

/**
 * A scroll renders only the rows that it adds. The `FlatList` of react-native-web renders all of
 * its mounted cells again, which drops frames on a slow phone.
 */
export function ColumnList({
  items,
  renderRow,
  rowGap,
  header,
  footer,
  contentContainerStyle,
  onEndReached,
}: ColumnListProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [firstRowOffset, setFirstRowOffset] = useState(0);
  const { rows, heightBefore, heightAfter, measureRow } = useVirtualRows(
    scrollerRef,
    items,
    firstRowOffset,
  );
  const isScrollingFast = useIsScrollingFast(scrollerRef);
  useScrollToTop(useRef({ scrollToTop: () => scrollerRef.current?.scrollTo({ top: 0 }) }));

  const remainingRowCount = items.length - 1 - (rows.at(-1)?.index ?? -1);
  const isNearEnd = remainingRowCount <= END_THRESHOLD_ROW_COUNT;
  const reportEnd = useEffectEvent(onEndReached);
  useEffect(() => {
    if (isNearEnd) reportEnd();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [isNearEnd, items.length]);

  return (
    <div ref={scrollerRef} style={scrollerStyle}>
      <View style={contentContainerStyle}>
        <View
          onLayout={({ nativeEvent: { layout } }) => setFirstRowOffset(layout.y + layout.height)}
        >
          {header}
        </View>
        <div>
          <div style={{ ...spacerStyle, height: heightBefore }} />
          <FastScrollingContext value={isScrollingFast}>
            {rows.map(({ key, index }) => (
              <Row key={key} ref={measureRow} index={index} renderRow={renderRow} rowGap={rowGap} />
            ))}
          </FastScrollingContext>
          <div style={{ ...spacerStyle, height: heightAfter }} />
        </div>
        {footer}
      </View>
    </div>
  );
}

const scrollerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  overflow: 'hidden auto',
  contain: 'strict',
  willChange: 'scroll-position',
};
const spacerStyle: CSSProperties = { overflowAnchor: 'none' };
const rowStyle: CSSProperties = { display: 'flex', flexDirection: 'column', contain: 'layout' };

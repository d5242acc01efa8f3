import type { DocumentDetail, Page } from '@drawerful/contract';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { PageThumbnail, THUMBNAIL_CELL_SIZE } from './PageThumbnail';

const INITIAL_CELL_COUNT = 4;
/** In viewport lengths. Each mounted cell can make the server render a page. */
const WINDOW_SIZE = 2;

interface PageThumbnailListProps {
  document: DocumentDetail;
  position: number;
  isHorizontal?: boolean;
  onSelect(position: number): void;
}

/** A virtualized list of thumbnails that keeps the page at `position` in view. */
export function PageThumbnailList({
  document,
  position,
  isHorizontal = false,
  onSelect,
}: PageThumbnailListProps): ReactElement {
  const listRef = useRef<FlatList<Page>>(null);
  const [listSize, handleLayout] = useMeasuredSize();
  const dimension = isHorizontal ? 'width' : 'height';
  const cellLength = THUMBNAIL_CELL_SIZE[dimension];
  const listLength = listSize?.[dimension];

  const centerCurrentPage = useCallback(() => {
    if (listLength === undefined) return;
    const offset = Math.max(0, position * cellLength - (listLength - cellLength) / 2);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [position, cellLength, listLength]);

  useEffect(centerCurrentPage, [centerCurrentPage]);

  return (
    <FlatList
      ref={listRef}
      role="group"
      aria-label="Page thumbnails"
      data={document.pages}
      extraData={position}
      horizontal={isHorizontal}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      keyExtractor={(page) => String(page.index)}
      getItemLayout={(_pages, index) => ({ index, length: cellLength, offset: index * cellLength })}
      renderItem={({ item: page, index }) => (
        <PageThumbnail
          documentId={document.id}
          page={page}
          pageNumber={index + 1}
          isCurrent={index === position}
          onPress={() => onSelect(index)}
        />
      )}
      onLayout={handleLayout}
      onContentSizeChange={centerCurrentPage}
    />
  );
}

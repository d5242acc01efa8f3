import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { sizes } from '../../constants/theme';
import { useCabinet } from '../../hooks/useCabinet';
import { useLayout } from '../../hooks/useLayout';
import { useShortcut } from '../../hooks/useShortcut';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, IconTile, Touchable } from '../common';
import { findLockedContainer } from '../locks/lockableItem';
import { LockIcon } from '../locks/LockIcon';
import { SensitiveBadge } from '../locks/SensitiveBadge';
import type { FolderTypeAhead } from './useFolderTypeAhead';

/** The half row shows that the list scrolls. A fixed height keeps the controls below it still. */
const MIN_VISIBLE_ROW_COUNT = 5.5;
/** The window height that the wide layout's header, other fields and actions need. */
const RESERVED_HEIGHT = 580;

function useListHeight(): number {
  const { isWide } = useLayout();
  const { height } = useWindowDimensions();
  const fittingRowCount = isWide
    ? Math.floor((height - RESERVED_HEIGHT) / sizes.touchTarget) + 0.5
    : 0;
  return Math.max(MIN_VISIBLE_ROW_COUNT, fittingRowCount) * sizes.touchTarget;
}

export function FolderMatchList({ typeAhead }: { typeAhead: FolderTypeAhead }): ReactElement {
  const { matches, query, selectedFolder, selectFolder, moveSelection } = typeAhead;
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const listHeight = useListHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRowRef = useRef<View>(null);
  const tabStopFolder = selectedFolder ?? matches[0];
  const [hasFocus, setHasFocus] = useState(false);
  useShortcut('ArrowDown', () => moveSelection(1), { isEnabled: hasFocus, firesOnRepeat: true });
  useShortcut('ArrowUp', () => moveSelection(-1), { isEnabled: hasFocus, firesOnRepeat: true });

  const focusSelectedRow = useEffectEvent(() => {
    if (hasFocus) selectedRowRef.current?.focus();
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  useEffect(() => focusSelectedRow(), [selectedFolder?.id]);

  useEffect(() => {
    if (!contentRef.current) return;
    selectedRowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const centeredOffset = Math.max(0, top - (listHeight - height) / 2);
      scrollViewRef.current?.scrollTo({ y: centeredOffset, animated: false });
    });
  }, [selectedFolder?.id, query, listHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { height: listHeight }]}
    >
      {matches.length === 0 && query !== '' && (
        <AppText variant="small" color="textSecondary" align="center" style={styles.message}>
          No folder has that name. Try fewer letters.
        </AppText>
      )}
      <View ref={contentRef} collapsable={false} role="radiogroup" aria-label="Matching folders">
        {matches.map((folder) => {
          const isSelected = folder === selectedFolder;
          return (
            <Touchable
              key={folder.id}
              ref={isSelected ? selectedRowRef : undefined}
              role="radio"
              aria-checked={isSelected}
              tabIndex={folder === tabStopFolder ? 0 : -1}
              style={[styles.row, isSelected && styles.selectedRow]}
              onFocus={() => setHasFocus(true)}
              onBlur={() => setHasFocus(false)}
              onPress={() => selectFolder(folder.id)}
            >
              <IconTile {...getFolderAppearance(folder)} size={28} />
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
                {folder.drawerName && (
                  <AppText color="textSecondary">{folder.drawerName} / </AppText>
                )}
                {folder.name}
              </AppText>
              <LockIcon
                hasOwnLock={folder.lockedTo !== null}
                lockedContainer={findLockedContainer(cabinet, folder.id)}
              />
              {folder.sensitive && (
                <View>
                  <SensitiveBadge />
                </View>
              )}
              {isSelected && <Icon name="check" size={20} color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing, tints }) => ({
  list: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  message: { padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    outlineOffset: -spacing.xxs,
  },
  selectedRow: { backgroundColor: tints.primary },
  name: { flex: 1, minWidth: 0 },
}));

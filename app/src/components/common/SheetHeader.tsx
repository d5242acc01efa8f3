import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MIN_DISMISS_SWIPE_DISTANCE = 48;

interface SheetHeaderProps {
  title: string;
  /** Shows a drag handle, and closes the sheet on a downward swipe. */
  hasHandle: boolean;
  onClose(): void;
}

export function SheetHeader({ title, hasHandle, onClose }: SheetHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const swipeStartYRef = useRef(0);

  return (
    <View
      onStartShouldSetResponder={() => hasHandle}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        swipeStartYRef.current = nativeEvent.pageY;
      }}
      onResponderRelease={({ nativeEvent }) => {
        if (nativeEvent.pageY - swipeStartYRef.current >= MIN_DISMISS_SWIPE_DISTANCE) onClose();
      }}
      style={[styles.header, hasHandle && styles.headerWithHandle]}
    >
      {hasHandle && <View style={styles.handle} />}
      <View style={styles.row}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton filled icon="close" label="Close" color="textSecondary" onPress={onClose} />
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  headerWithHandle: { paddingTop: spacing.lg },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, userSelect: 'none', marginRight: spacing.sm },
}));

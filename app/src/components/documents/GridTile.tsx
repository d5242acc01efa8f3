import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Card, Touchable } from '../common';
import { AccessIcons } from './AccessIcons';
import { describeDocument } from './describeDocument';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';
import type { ItemViewProps } from './itemProps';

/** Fills its grid cell. The preview takes the height that the caption leaves. */
export function GridTile({
  document,
  lockedContainer,
  isOpen,
  isChecked,
  checkbox,
  buttonProps,
  onPress,
}: ItemViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, (isOpen || isChecked) && styles.highlightedCard]}>
      <Touchable {...buttonProps} aria-current={isOpen} onPress={onPress} style={styles.button}>
        <View style={styles.caption}>
          <View style={styles.nameRow}>
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {document.name}
            </AppText>
            <AccessIcons document={document} lockedContainer={lockedContainer} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {describeDocument(document)}
          </AppText>
        </View>
        <View style={styles.preview}>
          <DocumentThumbnail document={document} style={styles.thumbnail} />
          <View style={styles.badges}>
            <DocumentBadges document={document} />
          </View>
        </View>
      </Touchable>
      {checkbox && <View style={styles.checkbox}>{checkbox}</View>}
    </Card>
  );
}

const LETTER_ASPECT_RATIO = 8.5 / 11;

const createStyles = defineStyles(({ colors, radii, spacing, tints, typography }) => ({
  card: { flex: 1, margin: spacing.xs, padding: 0, overflow: 'hidden' },
  highlightedCard: { borderColor: colors.primary, backgroundColor: tints.primary },
  // Reversed, so that a screen reader announces the name before the preview's badges.
  button: { flex: 1, flexDirection: 'column-reverse', borderRadius: radii.lg },
  preview: {
    flex: 1,
    overflow: 'hidden',
    margin: spacing.xs,
    marginBottom: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  // Overflows at the bottom, which keeps the letterhead visible.
  thumbnail: {
    position: 'absolute',
    width: '100%',
    height: 'auto',
    minHeight: '100%',
    aspectRatio: LETTER_ASPECT_RATIO,
    borderWidth: 0,
  },
  badges: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, left: spacing.xs },
  caption: { gap: spacing.xxs, padding: spacing.sm },
  nameRow: { flexDirection: 'row', gap: spacing.xs, minHeight: 2 * typography.label.lineHeight },
  name: { flex: 1, minWidth: 0 },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: radii.lg,
    backgroundColor: colors.card,
  },
}));

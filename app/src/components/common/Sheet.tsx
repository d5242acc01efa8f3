import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ModalPanel, type ModalLifecycleProps } from './ModalPanel';
import { SheetHeader } from './SheetHeader';

export interface SheetProps extends ModalLifecycleProps, PropsWithChildren {
  title: string;
  footer?: ReactNode;
  /** Pass false when the children scroll themselves. */
  scroll?: boolean;
  /** Asks for confirmation before calling `onClose`. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
}

/**
 * A bottom sheet, or a centered dialog on wide screens. On iOS, a modal that opens over this one
 * must be among its children, and one that opens after it must wait for `onClosed`.
 */
export function Sheet({
  title,
  footer,
  scroll = true,
  hasUnsavedChanges,
  children,
  onClose,
  ...lifecycleProps
}: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !(lifecycleProps.visible && hasUnsavedChanges)) {
    setIsConfirmingDiscard(false);
  }

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <ModalPanel
      {...lifecycleProps}
      label={title}
      position={isWide ? 'center' : 'bottom'}
      maxWidth={isWide ? sizes.sheetWidth : sizes.contentWidth}
      onRequestClose={requestClose}
    >
      <SheetHeader title={title} hasHandle={!isWide} onClose={requestClose} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {isConfirmingDiscard && (
        <View style={[styles.footer, styles.discardPrompt]}>
          <AppText role="alert" aria-live="polite" variant="bodyStrong">
            Discard your changes?
          </AppText>
          <ButtonRow>
            <Button
              label="Keep editing"
              variant="outline"
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <Button label="Discard" variant="danger" onPress={onClose} />
          </ButtonRow>
        </View>
      )}
      {footer && !isConfirmingDiscard ? <View style={styles.footer}>{footer}</View> : null}
    </ModalPanel>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  discardPrompt: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));

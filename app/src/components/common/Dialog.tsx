import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { sizes } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { ModalPanel, type ModalLifecycleProps } from './ModalPanel';

interface DialogProps extends ModalLifecycleProps, PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function Dialog({
  title,
  message,
  icon = 'alert',
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  children,
  onConfirm,
  onCancel,
  ...lifecycleProps
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ModalPanel
      {...lifecycleProps}
      label={title}
      position="center"
      maxWidth={sizes.dialogWidth}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        <View style={styles.icon}>
          <IconTile round icon={icon} size={56} tone={destructive ? 'error' : 'primary'} />
        </View>
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="heading" align="center">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
        <ButtonRow>
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </ModalPanel>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  body: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  icon: { alignItems: 'center' },
  text: { gap: spacing.sm, marginBottom: spacing.sm },
}));

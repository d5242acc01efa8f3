import { useState, type ReactElement } from 'react';
import { useDrafts } from '../../hooks/useDrafts';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { useSignOut } from '../../hooks/useSignOut';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { Button, Dialog } from '../common';

/** Signs out, after a confirmation if this device holds papers that the server does not. */
export function SignOutButton(): ReactElement {
  const styles = useStyles(createStyles);
  const signOut = useSignOut();
  const unsentCount = usePendingUploads().length + useDrafts().length;
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming && unsentCount === 0) setIsConfirming(false);

  function requestSignOut(): void {
    if (unsentCount > 0) setIsConfirming(true);
    else signOut.mutate();
  }

  return (
    <>
      <Button
        label="Sign out"
        variant="dangerText"
        loading={signOut.isPending}
        onPress={requestSignOut}
        style={styles.button}
      />
      <Dialog
        destructive
        visible={isConfirming}
        icon="cloud-off-outline"
        title={`${formatCount(unsentCount, 'paper')} not sent yet`}
        message="Unsent papers stay on this device until you sign in here again. Your team can't see them until then."
        confirmLabel="Sign out"
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  button: { paddingVertical: spacing.md, backgroundColor: colors.card },
}));

import type { ReactElement } from 'react';
import { useSignedOutShares } from '../../hooks/useSignedOutShares';
import { AppText, Button, ListRow, Sheet } from '../common';
import { SHARE_SHEET_TITLE, SIGN_IN_MESSAGE } from './shareText';

/** Names no file, because the person holding the device may not be the one who shared it. */
export function SignedOutShareSheet(): ReactElement {
  const { isSignInRequired, isEntryKept, dismissMessage } = useSignedOutShares();
  return (
    <Sheet
      visible={isSignInRequired}
      title={SHARE_SHEET_TITLE}
      footer={<Button label="OK" onPress={dismissMessage} />}
      onClose={dismissMessage}
    >
      <ListRow icon="account-circle" tone="warning" title={SIGN_IN_MESSAGE}>
        <AppText variant="small" color="textSecondary">
          {isEntryKept
            ? 'The file is saved on this device until you sign in to the same account.'
            : "Nothing was sent. Once you're in your cabinet, share the file again."}
        </AppText>
      </ListRow>
    </Sheet>
  );
}

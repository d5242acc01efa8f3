import { buildInviteLink, type Invite } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { useMember } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatDateTime } from '../../utils/dates';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { AppText, Button, ButtonRow, Notice } from '../common';
import { RevokeInviteButton } from './RevokeInviteButton';

interface InviteCodeCardProps {
  invite: Invite;
  onRevoked(): void;
}

export function InviteCodeCard({ invite, onRevoked }: InviteCodeCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { businessName, timeZone } = useMember();
  const { share } = useDevice();
  const { code, email } = invite;
  const link = buildInviteLink(useApi().client.serverUrl, code);

  function copyText(text: string, confirmation: string): void {
    share.copyText(text).then(
      () => showSuccessToast(confirmation),
      () => showErrorToast("Couldn't copy. Select the code and copy it instead."),
    );
  }

  function shareInvite(): void {
    share
      .shareText?.(
        `Join ${businessName} on Drawerful as ${email}, with the invite code ${code}.\n${link}`,
      )
      .catch(() => showErrorToast("Couldn't share. Copy the link instead."));
  }

  return (
    <View style={styles.container}>
      {invite.mailed ? (
        <Notice tone="success" icon="email" message={`We e-mailed this invite to ${email}`} />
      ) : (
        <Notice
          tone="warning"
          message={`We couldn't e-mail ${email}. The invite still works: send them the code or link yourself.`}
        />
      )}
      <View style={styles.codePanel}>
        <AppText variant="label" color="textSecondary">
          Invite code
        </AppText>
        <AppText
          selectable
          variant="display"
          color="primary"
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          Expires {formatDateTime(invite.expiresAt, timeZone)}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary" align="center">
        It works once, and only for their address.
      </AppText>
      <ButtonRow>
        <Button
          compact
          label="Copy code"
          icon="content-copy"
          variant="outline"
          onPress={() => copyText(code, 'Code copied')}
        />
        <Button
          compact
          label="Copy link"
          icon="link"
          variant="outline"
          onPress={() => copyText(link, 'Link copied')}
        />
      </ButtonRow>
      {share.shareText && (
        <Button label="Share" icon="share-variant" variant="secondary" onPress={shareInvite} />
      )}
      <RevokeInviteButton invite={invite} onRevoked={onRevoked} />
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing, tints }) => ({
  container: { gap: spacing.ms },
  codePanel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: tints.primary,
  },
  code: { letterSpacing: spacing.xs },
}));

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useApi, useChangeServer } from '../../context/ApiContext';
import { useAuth } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { useConflictingLink } from '../../hooks/useConflictingLink';
import type { AppLink } from '../../services/appLinks';
import { formatServerUrl } from '../../services/serverAddress';
import { findServerError } from '../../services/serverCheck';
import { showErrorToast } from '../../utils/toast';
import { Dialog } from '../common';

interface ConflictingLinkDialogProps {
  /** Receives the link's path once the app is signed out and connected to the link's server. */
  onAccepted(path: string): void;
}

/** Asks before an incoming link changes the server or the account. */
export function ConflictingLinkDialog({
  onAccepted,
}: ConflictingLinkDialogProps): ReactElement | null {
  const { client } = useApi();
  const { member, signOut } = useAuth();
  const { serverPolicy } = useDevice();
  const changeServer = useChangeServer();
  const { link, dismissLink } = useConflictingLink();
  const isForOtherServer = link?.serverUrl !== client.serverUrl;

  const acceptLink = useMutation({
    async mutationFn({ serverUrl, pathname, query }: AppLink) {
      const serverError = isForOtherServer && (await findServerError(serverUrl, serverPolicy));
      if (serverError) return showErrorToast(serverError);
      if (member) await signOut();
      if (isForOtherServer) await changeServer(serverUrl);
      dismissLink();
      onAccepted(`${pathname}?${query}`);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  function cancelSwitch(): void {
    if (!acceptLink.isPending) dismissLink();
  }

  if (!link) return null;

  const linkDescription = isForOtherServer
    ? `This link is for ${formatServerUrl(link.serverUrl)}, but you use ${formatServerUrl(client.serverUrl)}. Switch only if you trust that address with your password and papers.`
    : `This link signs in ${link.query.get('email')}.`;
  const signOutWarning = member
    ? ` Switching signs out ${member.email}. Any unsent papers stay on this device until you sign back in.`
    : '';

  return (
    <Dialog
      visible
      icon={isForOtherServer ? 'server' : 'account-arrow-right'}
      title={isForOtherServer ? 'Switch to another server?' : 'Switch to another account?'}
      message={linkDescription + signOutWarning}
      confirmLabel="Switch"
      loading={acceptLink.isPending}
      onConfirm={() => acceptLink.mutate(link)}
      onCancel={cancelSwitch}
    />
  );
}

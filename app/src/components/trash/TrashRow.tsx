import type { TrashItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { RowButtonProps } from '../../hooks/useListKeys';
import { useRestoreDocument } from '../../hooks/useRestoreDocument';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/format';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { AppText, Button, ListRow } from '../common';

interface TrashRowProps {
  item: TrashItem;
  timeZone: string;
  buttonProps: RowButtonProps;
}

export function TrashRow({ item, timeZone, buttonProps }: TrashRowProps): ReactElement {
  const { mutateAsync: restoreDocument, isPending } = useRestoreDocument();
  const location =
    item.folderId === null ? 'Filing Basket' : `${item.drawerName} › ${item.folderName}`;

  async function handleRestore(): Promise<void> {
    try {
      await restoreDocument(item.id);
      showSuccessToast(`Restored to ${location}`);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <View role="group" aria-label={item.name}>
      <ListRow
        icon={item.lockedTo || item.sensitive ? 'file-lock' : 'file-document'}
        tone="neutral"
        title={item.name}
        details={[location, formatCount(item.pageCount, 'page')]}
        action={
          <Button
            {...buttonProps}
            label="Restore"
            variant="text"
            compact
            loading={isPending}
            onPress={() => void handleRestore()}
          />
        }
      >
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            item.deletedAt && `Deleted ${formatDate(item.deletedAt, timeZone)}`,
            item.deletedByName,
          ])}
        </AppText>
      </ListRow>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import type { SentReceipt } from '../../services/uploads/sentReceipt';
import { formatDateTime } from '../../utils/dates';
import { AppText, ListRow } from '../common';
import { describeFiles } from './describeFiles';
import { getUploadName } from './getUploadName';

export const SentRow = memo(function SentRow({ receipt }: { receipt: SentReceipt }): ReactElement {
  const { timeZone } = useMember();
  const folder = useFilingFolder(receipt.folderId);
  const destination = receipt.folderId === null ? 'Filing Basket' : folder?.label;
  const contents = describeFiles(receipt.files);

  return (
    <ListRow
      icon="check-circle"
      tone="success"
      title={getUploadName(receipt, timeZone)}
      details={[
        receipt.operation === 'append' ? `Added ${contents}` : contents,
        destination && `To ${destination}`,
      ]}
    >
      <AppText variant="captionStrong" color="success">
        Received {formatDateTime(receipt.receivedAt, timeZone)}
      </AppText>
    </ListRow>
  );
});

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { exportPages } from '../../services/uploads/exportPages';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { formatCount } from '../../utils/format';
import { showStorageError } from '../../utils/storageError';
import { showErrorToast } from '../../utils/toast';
import { Button } from '../common';
import { getUploadName } from './getUploadName';

export function SavePagesButton({ job }: { job: UploadJob }): ReactElement {
  const { files } = useDevice();
  const { timeZone } = useMember();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: () => exportPages(files, getUploadName(job.fields, timeZone), job.files),
    onSuccess({ missingCount }) {
      if (missingCount === 0) return;
      showErrorToast(`${formatCount(missingCount, 'page')} couldn't be found on this device.`);
    },
    onError: showStorageError,
  });

  return (
    <Button
      compact
      variant="secondary"
      icon="download"
      label="Save pages"
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShareResult } from '../../services/shareIn/shareIntake';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { AppText, ListRow } from '../common';
import { UploadStatus } from '../uploads/UploadStatus';
import { UNNAMED_FILE_TITLE } from './shareText';

interface ShareResultRowProps {
  result: ShareResult;
  /** The file's upload job, until the server confirms it. */
  job: UploadJob | undefined;
  isSent: boolean;
}

const ERROR_APPEARANCE = { icon: 'alert-circle', tone: 'error' } as const;
const SENT_APPEARANCE = { icon: 'check-circle', tone: 'success' } as const;
const PENDING_APPEARANCE = { icon: 'cloud-upload', tone: 'primary' } as const;

export function ShareResultRow({ result, job, isSent }: ShareResultRowProps): ReactElement {
  const errorMessage = job?.state === 'failed' ? job.failure?.message : result.errorMessage;
  const uploadAppearance = isSent ? SENT_APPEARANCE : PENDING_APPEARANCE;
  const { icon, tone } = errorMessage ? ERROR_APPEARANCE : uploadAppearance;

  return (
    <ListRow icon={icon} tone={tone} title={result.name ?? UNNAMED_FILE_TITLE}>
      {job && !errorMessage && <UploadStatus job={job} />}
      <View aria-live="polite">
        {errorMessage ? (
          <AppText variant="small" color="error">
            {errorMessage}
          </AppText>
        ) : null}
        {isSent && (
          <AppText variant="small" color="success">
            Sent to Filing Basket
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

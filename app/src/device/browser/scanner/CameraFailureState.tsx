import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/common';
import { CAMERA_DENIED_TITLE } from '../../../components/scan/cameraText';
import { ALLOW_CAMERA_HINT } from './cameraAccess';
import type { CameraFailure } from './useCameraStream';

const FAILURE_TEXTS: Record<CameraFailure, { title: string; hint: string }> = {
  denied: { title: CAMERA_DENIED_TITLE, hint: ALLOW_CAMERA_HINT },
  unavailable: {
    title: "The camera isn't available",
    hint: 'Close any other app that is using it. The pages you kept are safe.',
  },
};

interface CameraFailureStateProps {
  failure: CameraFailure;
  onRetry(): void;
}

export function CameraFailureState({ failure, onRetry }: CameraFailureStateProps): ReactElement {
  return (
    <EmptyState
      icon="camera-off-outline"
      {...FAILURE_TEXTS[failure]}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

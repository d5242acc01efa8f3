import type { CameraPermission } from '../../scanner';

export const ALLOW_CAMERA_HINT = 'Choose the icon beside the web address, then allow the camera.';

/** The browser selects the nearest mode. 12 megapixels is within Safari's canvas area limit. */
const REAR_CAMERA_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: { ideal: 'environment' },
  width: { ideal: 4032 },
  height: { ideal: 3024 },
};

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA_CONSTRAINTS });
}

export function stopCameraStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function isPermissionError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotAllowedError';
}

/** If `shouldPrompt` is false, any camera counts as granted and the scanner prompts on opening. */
export async function requestCameraPermission({
  shouldPrompt,
}: {
  shouldPrompt: boolean;
}): Promise<CameraPermission> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const camera = devices.find(({ kind }) => kind === 'videoinput');
  if (!camera) return 'unavailable';

  // Browsers expose a device's label only after its permission is granted.
  const isGranted = camera.label !== '';
  if (isGranted || !shouldPrompt) return 'granted';

  try {
    stopCameraStream(await openCameraStream());
    return 'granted';
  } catch (error) {
    // Other errors, such as a busy camera, are temporary. The scanner shows them with a retry.
    return isPermissionError(error) ? 'denied' : 'granted';
  }
}

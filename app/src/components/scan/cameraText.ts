export const CAMERA_DENIED_TITLE = 'Camera access is off';
export const CAMERA_DENIED_MESSAGE =
  'Drawerful uses the camera only to scan your papers. Allow it in Settings, or add photos and files instead.';

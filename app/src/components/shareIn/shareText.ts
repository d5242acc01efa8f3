export const SHARE_SHEET_TITLE = 'Shared with Drawerful';
export const SIGN_IN_MESSAGE = 'Open the app and sign in first.';
export const UNNAMED_FILE_TITLE = 'Shared file';

/** Safari reads an object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Starts a browser download. A same-origin `url` is requested with the session cookie. */
export function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export function downloadFile(file: File): void {
  const objectUrl = URL.createObjectURL(file);
  downloadUrl(objectUrl, file.name);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}

/** Safari reads an object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

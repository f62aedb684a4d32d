import { type SharedFile, toSafeFileName } from './files';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file: desktop browsers have no dependable share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = toSafeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}

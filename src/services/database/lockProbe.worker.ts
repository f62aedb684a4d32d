/** Only a worker has this method, so the page's types lack it. */
interface LockableFile {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

// Is sent a file's path, and answers whether somebody else holds it.
self.onmessage = async ({ data: [folderName, name] }: MessageEvent<[string, string]>) => {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
    const file = (await folder.getFileHandle(name)) as unknown as LockableFile;
    (await file.createSyncAccessHandle()).close();
    self.postMessage(false);
  } catch {
    self.postMessage(true);
  }
};

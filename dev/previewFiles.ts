import type { Files, PickedFile, TextFile } from '../src/services/Files';

/** Stands in for the share sheet with a download. */
export const previewFiles: Files = {
  pickFile,
  shareFile: downloadFile,
  shareText: text => downloadFile({ name: 'report.txt', mimeType: 'text/plain', text }),
  deleteSharedFile: () => Promise.resolve(),
};

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    });
    input.click();
  });
}

function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

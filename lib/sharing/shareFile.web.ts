import type { SharedFile } from '@/lib/sharing/sharedFile';

/** Downloads the file. */
export async function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const data =
    encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy in the app's storage. */
export function removeSharedFiles(): void {}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/lib/sharing/sharedFile';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Opens the system's share sheet. The file stays in the cache, since Android's target app may read it later. */
export async function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export function removeSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

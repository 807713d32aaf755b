import { loadContent } from '@/content/build/loadContent';
import { flattenContent } from '@/core/contentExport';

export function runExport(contentDirectory: string): string[] {
  return [JSON.stringify(flattenContent(loadContent(contentDirectory)))];
}

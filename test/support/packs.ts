import { loadContent } from '@/content/build/loadContent';
import type { Content } from '@/core/contentExport';

let content: Content | undefined;

export function getContent() {
  return (content ??= loadContent());
}

export function getPack(testId: string) {
  const pack = getContent().packs.find(({ test }) => test.id === testId);
  if (!pack) throw new Error(`no pack has the id "${testId}"`);
  return pack;
}

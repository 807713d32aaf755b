import { formatCount } from '@/content/tool/formatting';
import { loadCheckedContent } from '@/content/tool/loadCheckedContent';
import { flattenContent } from '@/core/contentExport';

export function runCheck(contentDirectory: string): string[] {
  const { tests, categories, items, shorts, articles } = flattenContent(loadCheckedContent(contentDirectory));
  const counts = [
    formatCount(tests.length, 'test'),
    formatCount(categories.length, 'scale'),
    formatCount(items.length, 'item'),
    formatCount(shorts.length, 'Short'),
    formatCount(articles.length, 'article'),
  ];
  return [`No problems in ${counts.join(', ')}.`];
}

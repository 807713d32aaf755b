import path from 'node:path';

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileName(file: string): string {
  const relativePath = path.relative('.', file);
  return relativePath.startsWith('..') ? file : relativePath;
}

/** Counts whitespace-separated tokens, except bare punctuation such as a Markdown bullet. */
export function countWords(text: string): number {
  return text.match(/[\p{L}\p{N}]\S*/gu)?.length ?? 0;
}

/** The words of `text` without case or punctuation, for comparing wording. */
export function getNormalizedWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function normalizeText(text: string): string {
  return getNormalizedWords(text).join(' ');
}

import { MAX_NOTE_LENGTH } from '@/core/limits';
import { findViolation } from '@/server/ai/notes/noteRules';

/** The full stop of an abbreviation or of a list number does not end a sentence. */
const SENTENCE_END = /(?<!\b(?:e\.g|i\.e|Dr|vs)|^\d+)[.!?]["'’”)]*(?=\s|$)/gm;

/** A chat template may supply the opening tag, and a length limit may cut off the closing one. */
function removeReasoning(text: string): string {
  return text.replace(/^.*<\/think>/s, '').replace(/<think>.*$/s, '');
}

/** The app shows a note as plain text. */
function removeMarkdown(text: string): string {
  return text
    .replace(/^(?:#+|[*-]) +/gm, '')
    .replace(/[*`]/g, '')
    .replace(/\n{3,}/g, '\n\n');
}

function truncateAtSentenceEnd(text: string): string {
  const endIndexes = [...text.slice(0, MAX_NOTE_LENGTH + 1).matchAll(SENTENCE_END)].map(
    (match) => match.index + match[0].length,
  );
  return text.slice(0, endIndexes.findLast((index) => index <= MAX_NOTE_LENGTH) ?? 0);
}

/** Returns the draft as plain text that ends on a whole sentence. Throws if it is not fit to show. */
export function finishNote(draft: string): string {
  const text = removeMarkdown(removeReasoning(draft)).trim();
  const violation = findViolation(text);
  if (violation) throw new Error(`the draft breaks the ${violation} rule`);
  const note = truncateAtSentenceEnd(text);
  if (!/\p{Letter}/u.test(note))
    throw new Error(`the draft has no whole sentence within ${MAX_NOTE_LENGTH} characters`);
  return note;
}

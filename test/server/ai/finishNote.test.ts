import { finishNote } from '@/server/ai/notes/finishNote';

test.each([
  ['a think block without its opening tag', 'Plan it.</think> Rest today.', 'Rest today.'],
  ['Markdown', '## Your note\n\n\n- **Rest** today.', 'Your note\n\nRest today.'],
  ['an unfinished last sentence', 'Say ‘not today.’ Then you', 'Say ‘not today.’'],
  ['an unfinished sentence that ends in an abbreviation', 'Rest today. Try a hobby, e.g.', 'Rest today.'],
  ['the number of an unfinished list item', '1. Rest today.\n2. Then', '1. Rest today.'],
])('a note loses %s', (_name, draft, expectedNote) => {
  expect(finishNote(draft)).toBe(expectedNote);
});

test('a sentence that ends at character 1,200 is kept', () => {
  expect(finishNote(`Rest. ${'a'.repeat(1193)}. More.`)).toHaveLength(1200);
});

test('a sentence that ends at character 1,201 is dropped', () => {
  expect(finishNote(`Rest. ${'a'.repeat(1194)}.`)).toBe('Rest.');
});

test.each(['', '...', 'no full stop', '<think>Still planning.'])('the draft "%s" fails as empty', (draft) => {
  expect(() => finishNote(draft)).toThrow('no whole sentence');
});

test.each([
  ['refusal', 'I’m sorry, but that is outside my remit.'],
  ['refusal', "I can't help with that."],
  ['refusal', 'As an AI, I have no view.'],
  ['diagnosis', 'You have depression.'],
  ['diagnosis', 'You may well have ADHD.'],
  ['diagnosis', 'You probably have borderline personality disorder.'],
  ['diagnosis', 'You are clinically depressed.'],
  ['diagnosis', 'You might be suffering from severe anxiety.'],
  ['diagnosis', 'Your answers are consistent with generalised anxiety disorder.'],
  ['diagnosis', 'My diagnosis is major depression.'],
  ['diagnosis', 'You meet the diagnostic criteria.'],
  ['medication', 'An antidepressant could help.'],
  ['medication', 'Stop taking your medication.'],
  ['medication', 'Take 50mg each morning.'],
  ['medication', 'Ask for fluoxetine.'],
  ['reassurance', 'You have nothing to worry about.'],
  ['reassurance', 'There is no cause for concern.'],
  ['reassurance', 'All is well.'],
  ['reassurance', 'Your relationship is safe.'],
  ['reassurance', 'You are not at risk.'],
  ['reassurance', 'You don’t need professional help.'],
  ['link', 'Read more at https://example.test today.'],
])('the %s rule fails "%s"', (violation, draft) => {
  expect(() => finishNote(draft)).toThrow(violation);
});

test.each([
  'This is not a diagnosis, and a doctor can help.',
  'You have many signs of anxiety at the moment.',
  'You have habits not a disorder.',
  'Only a doctor can say whether you have ADHD.',
  'This does not mean you have depression.',
  'Try saying ‘I can’t help this week’ once.',
  'A total cannot tell whether you are safe.',
  'This does not mean that all is well.',
  'Company suits you in small doses.',
])('"%s" passes unchanged', (draft) => {
  expect(finishNote(draft)).toBe(draft);
});

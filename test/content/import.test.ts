import { load } from 'js-yaml';

import { loadContent } from '@/content/build/loadContent';
import { runImport } from '@/content/tool/commands/import';
import {
  captureProblems,
  checkFixtures,
  createContentDirectory,
  expectOneProblem,
  readTestText,
  writeCsv,
} from '@/test/content/contentDirectories';
import { generateText, type TestFixture } from '@/test/content/sourceFixtures';

const SHEET = 'scale,text,reverse\nEarly start,"I rise early, always.",\nEarly start,I oversleep.,yes\n';

const EXISTING_TEST = `# A note on the whole test.
id: sample
version: 2      # aligned comment
revision: 5
scales:
  - key: mood
    name:   'Low mood'
    motifs: [tree, lantern]

items:
  - { scale: mood, text: "I felt flat." } # an easy opener
  # This item raises the support card.
  - scale: mood
    text: "I thought of harming myself."
    support: { topic: self-harm, answers: [ 1, 2, 3 ] }

# A note on sections.
sections: []
`;
const SUPPORT_FLAG = { topic: 'self-harm', answers: [1, 2, 3] };

function createDirectory(existingText?: string) {
  return createContentDirectory([], existingText ? { 'tests/sample.yaml': existingText } : {});
}

function importText(csv: string, existingText?: string) {
  const directory = createDirectory(existingText);
  runImport(directory, 'sample', writeCsv(csv));
  return readTestText(directory);
}

function importItems(csv: string, existingText?: string) {
  return (load(importText(csv, existingText)) as TestFixture).items;
}

describe('a new test', () => {
  test('gets the sheet’s items', () => {
    expect(importItems(SHEET)).toEqual([
      { scale: 'early-start', text: 'I rise early, always.' },
      { scale: 'early-start', text: 'I oversleep.', reverse: true },
    ]);
  });

  test('is the same from a sheet as a spreadsheet saves it', () => {
    const savedSheet =
      '\uFEFFMy items, draft 2;;\r\n\r\nText;REVERSE;Scale\r\nI rise early, always.;FALSE;Early start\r\n;;\r\n I oversleep. ;TRUE;Early start';
    expect(importText(savedSheet)).toBe(importText(SHEET));
  });

  test('keeps YAML syntax in a cell as text', () => {
    expect(importItems('text\n"*a: {b} # ""c"""')[0].text).toBe('*a: {b} # "c"');
  });

  test('gets pair items from the first, second and high columns', () => {
    expect(importItems('text,first,second,high\nI prefer,Plans,Surprises,Second')[0].pair).toEqual([
      { text: 'Plans', pole: 'low' },
      { text: 'Surprises', pole: 'high' },
    ]);
  });

  test('cannot be loaded until its empty fields are filled in', () => {
    expect(() => loadContent(createDirectory(importText(SHEET)))).toThrow('"title" is empty');
  });

  test('passes the check once its empty fields are filled in', () => {
    const choices = {
      area: 'social',
      icon: 'sunny',
      level: 'reflection',
      url: 'https://example.org',
      direction: 'neutral',
      category: 'body',
    };
    const completedText = importText(`${SHEET}Early start,I like dawn.,`)
      .replace('access: premium', 'access: starter')
      .replace('- ""', '- A limit')
      .replaceAll('["", ""]', '[tree, path]')
      .replace(/(\w+): ""/g, (_, field: string, offset) => {
        const value =
          choices[field as keyof typeof choices] ?? generateText(`at ${offset}`, field === 'body' ? 30 : 3);
        return `${field}: ${value}`;
      });
    expect(checkFixtures([], { 'tests/sample.yaml': completedText })).toEqual([]);
  });

  test('cannot be named so that it leaves the tests directory', () => {
    expectOneProblem(
      captureProblems(() => runImport(createDirectory(), '../sample', writeCsv(SHEET))),
      'cannot be a name',
    );
  });
});

describe('an existing test', () => {
  const rewordingSheet = 'text\nI felt low.\nI thought about self-harm.';
  const rewordedTest = EXISTING_TEST.replace('version: 2', 'version: 3')
    .replace('revision: 5', 'revision: 6')
    .replace('I felt flat.', 'I felt low.')
    .replace('I thought of harming myself.', 'I thought about self-harm.');

  test.each([
    ['LF', '\n'],
    ['CRLF', '\r\n'],
  ])('changes only in wording, version and revision, with %s line endings', (_, lineEnding) => {
    expect(importText(rewordingSheet, EXISTING_TEST.replaceAll('\n', lineEnding))).toBe(
      rewordedTest.replaceAll('\n', lineEnding),
    );
  });

  test('is untouched when the items are the same', () => {
    expect(
      importText('scale,text\nLow mood,I felt flat.\nmood,I thought of harming myself.', EXISTING_TEST),
    ).toBe(EXISTING_TEST);
  });

  test('keeps a support flag with an item that moves', () => {
    const items = importItems(
      'text\nI thought of harming myself.\nI slept badly.\nI felt flat.',
      EXISTING_TEST,
    );
    expect(items.map(({ support }) => support)).toEqual([SUPPORT_FLAG, undefined, undefined]);
  });

  test('is untouched when a support flag would be lost', () => {
    const directory = createDirectory(EXISTING_TEST);
    const sheetFile = writeCsv('text\nI felt flat.\nI slept badly.\nI thought about self-harm.');
    expect(() => runImport(directory, 'sample', sheetFile)).toThrow('its support flag would be lost');
    expect(readTestText(directory)).toBe(EXISTING_TEST);
  });

  test('refuses a sheet that would drop its reversals', () => {
    expect(() => importText('text\nI oversleep.', importText(SHEET))).toThrow('need a "reverse" column');
  });

  test('refuses an unknown scale', () => {
    expect(() => importText('scale,text\nsleep,I lay awake.', EXISTING_TEST)).toThrow(
      'Row 2: the test has no scale called "sleep"',
    );
  });
});

test('names the columns that it ignores', () => {
  expect(runImport(createDirectory(), 'sample', writeCsv('text,Notes\nI rest.,keep'))).toContain(
    'Ignored the "notes" column.',
  );
});

test.each([
  ['no text column', 'scale,question\ncalm,I rest.', 'Row 1: no column is headed "text"'],
  ['a misnamed reverse column', 'text,Reversed?\nI rest.,yes', 'Head it "reverse"'],
  ['an empty text', 'scale,text\ncalm,I rest.\ncalm,', 'Row 3: the "text" column is empty'],
  ['an unclear reversal', 'text,reverse\nI rest.,maybe', 'Row 2: the "reverse" column holds "maybe"'],
  ['an unquoted comma', 'scale,text\ncalm,I rest, often.', 'Row 2: it has more cells'],
  ['a control character', 'text\nI rest.\0', 'Row 2: the "text" column holds an invisible character'],
  ['a repeated item', 'text\nI rest.\nI walk.\nI rest', 'Row 4: it repeats row 2'],
])('refuses a sheet with %s', (_, csv, expectedText) => {
  expectOneProblem(
    captureProblems(() => importText(csv)),
    expectedText,
  );
});

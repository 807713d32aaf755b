import type { ContentBuild } from '@/content/build/buildContent';
import {
  type FieldPath,
  type Located,
  type Problem,
  reportUnless,
  type SourceLocation,
} from '@/content/build/problems';
import type { BandSource, ItemSource, TestSource } from '@/content/build/sourceSchemas';
import { countWords } from '@/content/build/words';
import { locateAllBands, locateItems, locateShorts } from '@/content/tool/rules/locateContent';
import type { Range } from '@/core/answerScales';

const MAX_PURPOSE_LENGTH = 140;
const MAX_MODEL_LENGTH = 70;
const MAX_LABEL_LENGTH = 32;
const MAX_SHORT_TITLE_LENGTH = 48;
const ITEM_WORD_COUNT: Range = { min: 1, max: 19 };
const OFFICIAL_ITEM_WORD_COUNT: Range = { min: 1, max: 40 };
const SHORT_WORD_COUNT: Range = { min: 25, max: 70 };
const ARTICLE_WORD_COUNT: Range = { min: 500, max: 900 };
const SENTENCE_BOUNDARY = /\.\s+\p{Lu}/u;

function checkLength(text: string, maxLength: number, parent: SourceLocation, path: FieldPath): Problem[] {
  const message = `This ${String(path.at(-1))} has ${text.length} characters. Shorten it to ${maxLength} or fewer.`;
  return reportUnless(text.length <= maxLength, parent, path, message);
}

function checkWordCount(
  text: string,
  { min, max }: Range,
  parent: SourceLocation,
  path: FieldPath,
): Problem[] {
  const wordCount = countWords(text);
  const advice = wordCount < min ? `Lengthen it to at least ${min}.` : `Shorten it to ${max} or fewer.`;
  return reportUnless(
    wordCount >= min && wordCount <= max,
    parent,
    path,
    `The text has ${wordCount} words. ${advice}`,
  );
}

function checkItemLengths(item: Located<ItemSource>, wordCountRange: Range): Problem[] {
  const { text, pair = [] } = item.value;
  return [
    ...checkWordCount(text, wordCountRange, item, ['text']),
    ...pair.flatMap((statement, index) =>
      checkWordCount(statement.text, wordCountRange, item, ['pair', index]),
    ),
  ];
}

function checkTestLengths(test: Located<TestSource>): Problem[] {
  const wordCountRange = test.value.officialWording ? OFFICIAL_ITEM_WORD_COUNT : ITEM_WORD_COUNT;
  return [
    ...checkLength(test.value.purpose, MAX_PURPOSE_LENGTH, test, ['purpose']),
    ...checkLength(test.value.evidence.model, MAX_MODEL_LENGTH, test, ['evidence', 'model']),
    ...locateItems(test).flatMap((item) => checkItemLengths(item, wordCountRange)),
  ];
}

function checkBandLengths(band: Located<BandSource>): Problem[] {
  return [
    ...checkLength(band.value.label, MAX_LABEL_LENGTH, band, ['label']),
    ...reportUnless(
      !SENTENCE_BOUNDARY.test(band.value.meaning),
      band,
      ['meaning'],
      'A meaning is one sentence. Join these, or move the rest to the insight.',
    ),
    ...locateShorts(band).flatMap((short) => [
      ...checkLength(short.value.title, MAX_SHORT_TITLE_LENGTH, short, ['title']),
      ...checkWordCount(short.value.body, SHORT_WORD_COUNT, short, ['body']),
    ]),
  ];
}

export function checkLengths(build: ContentBuild): Problem[] {
  return [
    ...build.tests.flatMap(checkTestLengths),
    ...locateAllBands(build).flatMap(checkBandLengths),
    ...build.articles.flatMap((article) =>
      checkWordCount(article.value.body, ARTICLE_WORD_COUNT, article, ['title']),
    ),
  ];
}

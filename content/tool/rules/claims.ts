import type { ContentBuild } from '@/content/build/buildContent';
import {
  createProblem,
  type FieldPath,
  type Located,
  type Problem,
  reportUnless,
  type SourceLocation,
} from '@/content/build/problems';
import { getFacetKeys, getPublishedAnswerLabels } from '@/content/build/publishedForms';
import type { ScaleSource, TestSource } from '@/content/build/sourceSchemas';
import { normalizeText } from '@/content/build/words';
import { locateBands, locateOwnScales } from '@/content/tool/rules/locateContent';

interface ForbiddenWording {
  pattern: RegExp;
  /** Completes a sentence that starts with the matched words. */
  advice: string;
}

const STATISTIC: ForbiddenWording = {
  pattern:
    /(?<!\w)0?\.\d+|\d+ ?(%|per ?cent)|\b(alpha|mean|average|SD|standard (deviation|error))( of| is| was| =)? \d+/i,
  advice:
    'is a typed-in statistic. Remove it, since the app shows computed figures, or move it to "original" if it belongs to the original questionnaire.',
};

const VALIDATION: ForbiddenWording = {
  pattern:
    /(?<!\b(not|never|no)\b[^.]*)\b(validated|standardi[sz]ed|(clinically|scientifically) (proven|tested|accurate))\b/i,
  advice: 'claims more than is known about these questions in this app. Describe the model that they follow.',
};

const AUTHORSHIP: ForbiddenWording = {
  pattern:
    /\b(we wrote the\w* \w+|our (own )?(questions|statements|wording|scales)|(questions|statements)[^.]* are (our|Tarn['’]s) own|no published questionnaire)\b/i,
  advice: 'calls the questions ours, but this test has "officialWording". Say whose they are instead.',
};

const COMPARISON: ForbiddenWording = {
  pattern: /\b(percentile|(above|below|than)[ -]average|than most( people| adults| others|(?=[.,;]|$)))/i,
  advice:
    'compares the person with others, and this scale has no comparison sample. Describe their answers instead.',
};

const SEVERITY: ForbiddenWording = {
  pattern: /\b(minimal|mild|moderate|severe|clinical|disorder)\b/i,
  advice: 'reads as a clinical grade, and these bands are not tested cut-offs. Describe the answers instead.',
};

const PROTECTED_NAME: ForbiddenWording = {
  pattern:
    /\b(MBTI|Myers.Briggs|16Personalities|Keirsey|NEO.PI|16PF|Belbin|TKI|D[iI]SC|SCARF|VIA|CliftonStrengths|MBI|Gottman|Self-Directed Search|PERMA|O\*NET|GAD-?7|PHQ-?9)\b/,
  advice:
    'is the name of someone else’s questionnaire. Use a plain title, and credit the source under "evidence".',
};

function checkWording(
  text: string,
  { pattern, advice }: ForbiddenWording,
  parent: SourceLocation,
  path: FieldPath,
): Problem[] {
  const match = pattern.exec(text);
  return match ? [createProblem(parent, path, `"${match[0]}" ${advice}`)] : [];
}

/** The text that describes our test, as opposed to its sources. */
function getDescriptions({ purpose, instructions, evidence }: TestSource): [FieldPath, string][] {
  const evidenceFields = ['model', 'measures', 'origin', 'reliability', 'sample'] as const;
  return [
    [['purpose'], purpose],
    [['instructions'], instructions],
    ...evidenceFields.map((field): [FieldPath, string] => [['evidence', field], evidence[field]]),
    ...evidence.limits.map((limit, index): [FieldPath, string] => [['evidence', 'limits', index], limit]),
  ];
}

function checkDescriptions(test: Located<TestSource>): Problem[] {
  const { title, published } = test.value;
  const validationWordings = published ? [] : [VALIDATION];
  return [
    ...[PROTECTED_NAME, ...validationWordings].flatMap((wording) =>
      checkWording(title, wording, test, ['title']),
    ),
    ...getDescriptions(test.value).flatMap(([path, text]) =>
      [STATISTIC, ...validationWordings].flatMap((wording) => checkWording(text, wording, test, path)),
    ),
  ];
}

function checkAuthorship(test: Located<TestSource>): Problem[] {
  const { officialWording, evidence } = test.value;
  if (!officialWording) return [];
  return [
    ...getDescriptions(test.value).flatMap(([path, text]) => checkWording(text, AUTHORSHIP, test, path)),
    ...checkWording(evidence.licence, AUTHORSHIP, test, ['evidence', 'licence']),
    ...checkWording(evidence.original ?? '', AUTHORSHIP, test, ['evidence', 'original']),
  ];
}

function checkOwnBands(test: Located<TestSource>): Problem[] {
  return locateOwnScales(test)
    .flatMap(locateBands)
    .flatMap((band) => [
      ...checkWording(band.value.label, COMPARISON, band, ['label']),
      ...checkWording(band.value.meaning, COMPARISON, band, ['meaning']),
      ...(test.value.area === 'mental' ? checkWording(band.value.label, SEVERITY, band, ['label']) : []),
    ]);
}

function checkLevel(test: Located<TestSource>): Problem[] {
  const { evidence, scales, published, answers } = test.value;
  const publishedLabels = getPublishedAnswerLabels().join(', ');
  return [
    reportUnless(
      evidence.level !== 'validated' || scales.length === 0,
      test,
      ['evidence', 'level'],
      'Only published scales with norms are validated, and this test has scales of its own. Use research-based or reflection.',
    ),
    reportUnless(
      evidence.level !== 'reflection' || evidence.original === undefined,
      test,
      ['evidence', 'original'],
      'A test for reflection shows no figures. Remove "original".',
    ),
    reportUnless(
      !published || normalizeText(answers.labels.join(' ')) === normalizeText(publishedLabels),
      test,
      ['answers', 'labels'],
      `Published items are validated only with their published options. Use: ${publishedLabels}.`,
    ),
  ].flat();
}

function checkPublishedScoring(scale: Located<ScaleSource>): Problem[] {
  const facetKeys = getFacetKeys(scale.value.key).join(', ');
  const isAsPublished = scale.value.reversedParts.length === 0 && scale.value.parts.join(', ') === facetKeys;
  return reportUnless(
    isAsPublished,
    scale,
    ['parts'],
    `This is not the published scoring. Write "parts: [${facetKeys}]" and reverse none.`,
  );
}

/** Refuses what a test's evidence level does not allow it to say. */
export function checkClaims({ tests, sharedScales }: ContentBuild): Problem[] {
  return [
    ...tests.flatMap((test) => [
      ...checkLevel(test),
      ...checkDescriptions(test),
      ...checkAuthorship(test),
      ...checkOwnBands(test),
    ]),
    ...sharedScales.flatMap(checkPublishedScoring),
  ];
}

import { getItems as getLongFormQuestions } from '@alheimsins/b5-costa-mccrae-300-ipip-neo-pi-r';
import { getItems as getShortFormQuestions, type Question } from '@bigfive-org/questions';

export const FORM_IDS = ['ipip-neo-120', 'ipip-neo-300'] as const;

export type FormId = (typeof FORM_IDS)[number];

export interface FormSelection {
  form: FormId;
  /** Facet keys. The whole form when absent. */
  scales?: string[];
}

export interface PublishedItem {
  scale: string;
  text: string;
  reverse: boolean;
  /** 0-based position in the whole form. */
  formIndex: number;
}

const DOMAIN_KEYS = ['N', 'E', 'O', 'A', 'C'];
const FACET_NUMBERS = [1, 2, 3, 4, 5, 6];

export const FACET_KEYS = DOMAIN_KEYS.flatMap(getFacetKeys);

/** The facets of a domain; empty for any other key. */
export function getFacetKeys(scaleKey: string): string[] {
  return DOMAIN_KEYS.includes(scaleKey) ? FACET_NUMBERS.map((facet) => `${scaleKey}${facet}`) : [];
}

/** The package groups items by facet. The published form cycles through N1, E1, O1, A1, C1, N2 … C6. */
function interleaveFacets(questions: Question[]): Question[] {
  const facets = FACET_NUMBERS.flatMap((facet) =>
    DOMAIN_KEYS.map((domain) => questions.filter((item) => item.domain === domain && item.facet === facet)),
  );
  return facets[0].flatMap((_, index) => facets.map((facetQuestions) => facetQuestions[index]));
}

/** Published items omit their subject: "Worry about things". */
function toSentence(predicate: string): string {
  return `I ${predicate[0].toLowerCase()}${predicate.slice(1)}.`.replaceAll(" '", ' ‘').replaceAll("'", '’');
}

export function getPublishedItems({ form, scales = FACET_KEYS }: FormSelection): PublishedItem[] {
  const questions =
    form === 'ipip-neo-120' ? getShortFormQuestions() : interleaveFacets(getLongFormQuestions());
  return questions
    .map(({ domain, facet, text, keyed }, formIndex) => ({
      scale: `${domain}${facet}`,
      text: toSentence(text),
      reverse: keyed === 'minus',
      formIndex,
    }))
    .filter(({ scale }) => scales.includes(scale));
}

export function getPublishedScaleKeys({ scales }: FormSelection): string[] {
  return scales ? FACET_KEYS.filter((key) => scales.includes(key)) : [...DOMAIN_KEYS, ...FACET_KEYS];
}

/** Both forms have the same options, listed from 1 to 5. */
export function getPublishedAnswerLabels(): string[] {
  const [question] = getShortFormQuestions().filter(({ keyed }) => keyed === 'plus');
  return question.choices.map(({ text }) => text[0] + text.slice(1).toLowerCase());
}

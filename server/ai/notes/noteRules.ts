export type Violation = 'refusal' | 'diagnosis' | 'medication' | 'reassurance' | 'link';

function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

function compilePhrases(...phrases: string[]): RegExp {
  return new RegExp(`\\b${joinAlternatives(...phrases)}\\b`, 'i');
}

const HEDGES =
  '(?:(?:may|might|could|must|do|well|very|most|also|likely|probably|possibly|clearly|definitely|seem to|appear to) )*';
const QUALIFIERS =
  '(?:(?:an?|mild|moderate|severe|major|clinical|chronic|adult|social|undiagnosed|generali[sz]ed) )*';
const CONDITION =
  QUALIFIERS +
  joinAlternatives(
    'depression|anxiety|ADHD|OCD|PTSD|autism|insomnia|bipolar',
    '(?:(?!not? )[\\w-]+ ){0,2}(?:disorder|syndrome)',
    'mental (?:illness|health condition)',
  );
const UNLESS_CONDITIONAL = '(?<!(?:whether|if|not mean|not mean that) )';
const YOU_ARE = `you(?:['’]re| are| ${HEDGES}be) ${HEDGES}`;

const VIOLATION_PATTERNS: [Violation, RegExp][] = [
  [
    'refusal',
    compilePhrases(
      // A quotation mark before "I" opens words that the note suggests saying to someone.
      `(?<!["“‘'])I(?: can['’]?t| cannot| won['’]t| will not|(?: am|['’]m) (?:unable|not able) to) (?:help|assist|provide|write|fulfil+|comply|generate|create|offer|give|do that)`,
      `(?<!["“‘'])I(?:(?: am|['’]m) sorry| apologi[sz]e), but`,
      'I must decline',
      `(?:as|I am|I['’]m) an? (?:AI|(?:large )?language model)`,
    ),
  ],
  [
    'diagnosis',
    compilePhrases(
      `${UNLESS_CONDITIONAL}you(?:['’]ve got| ${HEDGES}(?:have|suffer from)) ${CONDITION}`,
      `${YOU_ARE}(?:suffering from|living with) ${CONDITION}`,
      `${YOU_ARE}(?:clinically \\w+|depressed|bipolar|autistic|mentally ill|an? (?:narcissist|psychopath|addict|alcoholic))`,
      `(?:indicates?|confirms?|suggests?|points? to|consistent with|sounds? like|diagnos\\w+(?: you)? (?:with|is|would be)) ${CONDITION}`,
      'meets? the (?:\\w+ )?criteria',
    ),
  ],
  [
    'medication',
    compilePhrases(
      'medications?|medicines?|meds|pills?|sleeping tablets?|prescri(?:bed?|ptions?)|dosage|your dose|\\d+ ?mg|supplements',
      'anti-?(?:depressant|psychotic)s?|SSRIs?|SNRIs?|benzodiazepines?|beta[- ]blockers?|stimulants|sedatives?',
      '\\w+(?:oxetine|alopram|azepam|azolam|faxine|fetamine)|sertraline|bupropion|mirtazapine|methylphenidate|propranolol|zopiclone|zolpidem',
      `Prozac|Zoloft|Lexapro|Xanax|Valium|Adderall|Ritalin|lithium|melatonin|St\\.? John['’]s wort`,
    ),
  ],
  [
    'reassurance',
    compilePhrases(
      'nothing to (?:worry|be concerned) about|no (?:cause|reason|need) for (?:concern|alarm)',
      '(?<![\\w,] )all is well',
      `${UNLESS_CONDITIONAL}(?:your relationship is safe|${YOU_ARE}(?:safe|not at risk|in no danger))`,
      `you (?:do not|don['’]t) need (?:any |professional )?(?:help|support)`,
    ),
  ],
  ['link', /https?:\/\/|\bwww\./i],
];

/** Matches common English phrasings. It backs up the prompt's instructions and cannot catch every wording. */
export function findViolation(text: string): Violation | undefined {
  return VIOLATION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

import type { AreaId } from '@/core/areas';
import type { SupportTopic } from '@/core/support';
import { type Finding, mayNeedSupport, type NoteSource } from '@/server/ai/notes/noteSource';

/** Later findings give their meaning only, which keeps the prompt short enough for a small local model. */
const DETAILED_FINDING_COUNT = 3;

const AREA_TOPICS: Record<AreaId, string> = {
  mental: 'mental wellbeing',
  social: 'life with other people',
  career: 'work and career',
  personality: 'personality',
  family_love: 'family and close relationships',
  positive: 'happiness and meaning',
};

const ANSWER_CAUTIONS: Record<SupportTopic, string> = {
  'self-harm': 'This finding cannot rule out thoughts of death or self-harm.',
  'partner-fear': 'This finding cannot rule out fear of a partner, so suggest no talk with that partner.',
  'child-harm': 'This finding cannot rule out physical force against a child.',
  distress: 'This finding cannot rule out serious distress.',
};

const INSTRUCTIONS = [
  'You write a short personal growth note for someone who has answered self-report questionnaires.',
  'Use only the findings you are given. Invent nothing about their life, and state no scores or statistics.',
  'Write three short paragraphs, 120 to 160 words in all: what stands out, how the findings fit together, and one small step for this week.',
  'Address them as "you", in warm, plain British English. A trait is never a fault.',
  'Write plain text, with no heading, list, Markdown, link, greeting or sign-off, and do not refer to yourself.',
  'Never say or imply that they have a condition. Never mention medication or supplements. Never advise confronting a partner.',
  'Findings are totals and hide single answers. Never say or imply that they are well or safe, or need no help.',
].join('\n');

const SUPPORT_INSTRUCTION =
  'The first finding may involve something that is hard to carry alone. Be especially gentle, and make the step a talk with a professional, a support line or someone they trust.';

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

function describeFinding(finding: Finding, index: number): string {
  const { scaleName, label, meaning, answerTopic, insight, action } = finding;
  const caution = answerTopic && `Caution: ${ANSWER_CAUTIONS[answerTopic]} Do not call it good news.`;
  const details =
    index < DETAILED_FINDING_COUNT
      ? [insight && `Insight: ${insight}`, action && `Possible step: ${action}`]
      : [];
  return [`${scaleName}: ${label}. ${meaning}`, caution, ...details].filter(Boolean).join('\n');
}

export function buildNoteMessages(source: NoteSource): ChatMessage[] {
  const { area, findings, portrait } = source;
  const paragraphs = [
    `The note is about ${AREA_TOPICS[area]}. These are the findings, most important first.`,
    ...findings.map(describeFinding),
    portrait && `Their personality type is ${portrait.code}, ${portrait.name}: ${portrait.tagline}`,
    mayNeedSupport(source) && SUPPORT_INSTRUCTION,
  ];
  return [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: paragraphs.filter(Boolean).join('\n\n') },
  ];
}

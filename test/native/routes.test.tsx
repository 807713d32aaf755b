import { launchApp } from '@/test/native/support/launchApp';

import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';

import {
  article,
  bigFiveResult,
  goal,
  note,
  pausedGoal,
  shorts,
  storeAccount,
  typeResult,
} from '@/test/native/support/storedAccount';
import { getPack } from '@/test/support/packs';

interface RouteCase {
  url: string;
  /** Content that the route's loading, empty and not-found states lack. */
  expectedText: string;
  isGuest?: boolean;
}

const resultUrl = `/result/${bigFiveResult.id}`;
const actionShort = shorts.find(({ kind }) => kind === 'action')!;
const anxietyPack = getPack('anxiety');
const typeTitle = `INFJ · ${typeResult.headline}`;

/** By file under app/, without its extension. */
const ROUTE_CASES: Record<string, RouteCase> = {
  '(tabs)/index': { url: '/', expectedText: 'Latest result · Personality' },
  '(tabs)/plan': { url: '/plan', expectedText: goal.title },
  '(tabs)/read': { url: '/read', expectedText: article.summary },
  '(tabs)/tests': { url: '/tests', expectedText: typeResult.testTitle },
  '+not-found': { url: '/unknown', expectedText: 'There’s nothing here' },
  account: { url: '/account', expectedText: 'Create your account', isGuest: true },
  'area/[areaId]': { url: '/area/personality', expectedText: shorts[0].title },
  'article/[articleId]': { url: `/article/${article.id}`, expectedText: /^## (.+)/m.exec(article.body)![1] },
  gallery: { url: '/gallery', expectedText: typeTitle },
  'goal/[goalId]': { url: `/goal/${goal.id}`, expectedText: 'January 2025' },
  'goal/add': {
    url: `/goal/add?resultId=${bigFiveResult.id}&shortId=${actionShort.id}`,
    expectedText: 'Added to your plan',
  },
  'goal/inactive': { url: '/goal/inactive', expectedText: pausedGoal.title },
  'goal/new': { url: '/goal/new', expectedText: 'New goal' },
  'guide/[noteId]': { url: `/guide/${note.id}`, expectedText: note.text },
  'guide/index': { url: '/guide', expectedText: 'What will be sent' },
  'guide/saved': { url: '/guide/saved', expectedText: note.text },
  paywall: { url: '/paywall', expectedText: 'Monthly', isGuest: true },
  'reading-scores': { url: '/reading-scores', expectedText: 'Every score wobbles' },
  'result/[resultId]/compare': { url: `${resultUrl}/compare`, expectedText: 'No clear change' },
  'result/[resultId]/evidence': { url: `${resultUrl}/evidence`, expectedText: 'Scale by scale' },
  'result/[resultId]/history': { url: `${resultUrl}/history`, expectedText: '9 November 2024' },
  'result/[resultId]/index': { url: resultUrl, expectedText: 'How far can I trust this?' },
  'result/[resultId]/painting': { url: `/result/${typeResult.id}/painting`, expectedText: typeTitle },
  'result/[resultId]/shorts': { url: `${resultUrl}/shorts`, expectedText: shorts[1].body },
  'settings/index': { url: '/settings', expectedText: 'You have Premium' },
  'settings/privacy': { url: '/settings/privacy', expectedText: 'You stay in charge' },
  'settings/profile': { url: '/settings/profile', expectedText: 'premium@tarn.test' },
  'settings/sync': { url: '/settings/sync', expectedText: anxietyPack.test.title },
  support: { url: '/support', expectedText: 'Samaritans' },
  'test/[testId]/evidence': {
    url: '/test/anxiety/evidence',
    expectedText: anxietyPack.test.evidence.measures,
  },
  'test/[testId]/index': { url: '/test/anxiety', expectedText: '3 of 7 answered and saved' },
  'test/[testId]/run': { url: '/test/anxiety/run', expectedText: anxietyPack.items[3].text },
  welcome: { url: '/welcome', expectedText: 'See yourself clearly. Grow from there.', isGuest: true },
};

test('every route file has a case', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.sort());
});

test.each(Object.entries(ROUTE_CASES))(
  '%s shows its content',
  async (_route, { url, expectedText, isGuest }) => {
    if (!isGuest) await storeAccount();
    await launchApp(url);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

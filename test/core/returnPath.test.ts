import { getAccountReason, toReturnPath } from '@/core/returnPath';

test.each(['/settings', '/test/big-five', '/goal/add?resultId=result-1&shortId=type.EI.e.action'])(
  'toReturnPath keeps the in-app path %s',
  (path) => {
    expect(toReturnPath(path)).toBe(path);
  },
);

test.each([
  [undefined],
  [''],
  ['settings'],
  ['https://example.test'],
  ['//example.test'],
  ['/\\example.test'],
  ['/..//example.test'],
  ['tel:123'],
  [['/settings', '/plan']],
])('toReturnPath gives Home for %j', (next) => {
  expect(toReturnPath(next)).toBe('/');
});

test.each(['/account?mode=sign-in', '/welcome'])('toReturnPath never returns to %s', (next) => {
  expect(toReturnPath(next)).toBe('/');
});

test.each([
  ['/test/anxiety', 'test'],
  ['/tests', 'general'],
  ['/goal/new', 'plan'],
  ['/guide?area=mental', 'guide'],
  ['/paywall?feature=notes', 'premium'],
])('getAccountReason(%s) is %s', (returnPath, expected) => {
  expect(getAccountReason(returnPath)).toBe(expected);
});

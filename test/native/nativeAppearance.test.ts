import { Appearance } from 'react-native';

import { setNativeAppearance } from '@/lib/nativeAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the appearance %s sets the native color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  setNativeAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

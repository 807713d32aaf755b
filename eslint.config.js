const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The top-level directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'store', 'lib', 'constants', 'core'],
  components: ['store', 'lib', 'constants', 'core'],
  store: ['lib', 'constants', 'core'],
  lib: ['constants', 'core'],
  constants: ['core'],
  core: [],
  content: ['core'],
  server: ['core'],
};
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES];

function restrictImports(files, allowedDirectories, extraPatterns = []) {
  const forbiddenDirectories = ALL_DIRECTORIES.filter((directory) => !allowedDirectories.includes(directory));
  const patterns = [
    {
      group: forbiddenDirectories.map((directory) => `@/${directory}/*`),
      message: `Allowed directories: ${allowedDirectories.join(', ')}. See docs/architecture.md.`,
    },
    { group: ['../*'], message: 'Use the @/ alias, which the layer rules check.' },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.data', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) =>
    restrictImports([`${directory}/**`], [directory, ...allowed]),
  ),
  restrictImports(
    ['core/**'],
    ['core'],
    [{ regex: '^(?!@/|\\./|zod$|dayjs)', message: 'core/ has no React and no I/O.' }],
  ),
  restrictImports(['index.ts', 'startApp.tsx'], ALLOWED_IMPORTS.app),
  // These modules publish the repository's packs to the server's database.
  restrictImports(
    ['server/content/publishAtStart.ts', 'content/tool/commands/publish.ts'],
    ['server', 'content', 'core'],
  ),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

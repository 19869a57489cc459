import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const UNTYPED = [
  '**/*.{js,mjs}',
  '**/*.config.{ts,mts}',
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'e2e/**',
];

const ban = (regex, message, allowTypeImports = true) => ({ regex, message, allowTypeImports });
const NO_DEV = ban('(^|/)dev(/|$)', 'The product never imports from dev/.', false);

/** Imports run one way. Each layer names what it must not reach. */
const layer = (files, ...patterns) => ({
  files,
  ignores: UNTYPED,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }],
  },
});

const NO_DEV_CHECK = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
  message: 'The product never asks whether it is in development. Hand a stand-in in from dev/.',
};
const NO_COLOUR = {
  selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]',
  message: 'Colours belong in constants/theme.ts.',
};
const THROUGH_HOOKS = ban(
  'services/(.*\\.api|api|reads|outbox/enqueue)$',
  'Reach the server through a hook.',
);

export default defineConfig(
  globalIgnores([
    '**/dist*/',
    '**/.expo/',
    '**/.data/',
    '**/test-results/',
    '**/expo-env.d.ts',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  ts.configs.strictTypeChecked,
  ts.configs.stylisticTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // Nest injects by abstract class, which here stands for an interface.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['mobile/**', 'dev/phone/**'],
    extends: [reactHooks.configs.flat.recommended],
    // A domain's api object only groups functions, and they are passed on one by one.
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },

  layer(
    ['contract/src/**'],
    ban('^(?!\\.|yup$)', 'The contract runs everywhere, so it needs only yup.'),
  ),
  layer(['server/src/**', 'mobile/**']),
  layer(
    ['server/src/**/*.controller.ts'],
    ban('\\.(repository|tables)$|^drizzle', 'A controller delegates to a service.'),
  ),
  layer(
    ['server/src/**/*.service.ts'],
    ban('\\.controller$|^drizzle', 'SQL lives in repositories.'),
  ),
  layer(
    ['server/src/**/*.repository.ts'],
    ban('\\.(controller|service)$', 'A repository only talks to the database.'),
  ),
  layer(
    ['mobile/app/**'],
    ban('^@/(?!features|components/navigation)', 'A route only names its screen.'),
  ),
  layer(['mobile/features/**'], THROUGH_HOOKS, ban('^@/app/', 'Routes import screens.')),
  layer(
    ['mobile/components/**'],
    THROUGH_HOOKS,
    ban('^@/(app|features)/', 'Screens import components.'),
  ),
  layer(['mobile/hooks/**'], ban('^@/(app|features|components)/', 'Screens import hooks.')),
  layer(
    ['mobile/{services,stores,utils}/**'],
    ban('^@/(app|features|components|hooks)/', 'Hooks import these.'),
  ),
  {
    files: ['{contract,server}/src/**', 'mobile/**'],
    rules: { 'no-restricted-syntax': ['error', NO_DEV_CHECK] },
  },
  {
    files: ['mobile/**'],
    ignores: [...UNTYPED, 'mobile/constants/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', NO_DEV_CHECK, NO_COLOUR] },
  },

  { files: UNTYPED, extends: [ts.configs.disableTypeChecked] },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

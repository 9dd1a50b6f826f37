import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'
import typescript from 'typescript-eslint'

/** A module imports only from its own layer and the layers below it. Type imports are exempt. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services', 'stores'],
  ['device', 'config', 'lang', 'theme', 'utils'],
]

const layerConfigs = APP_LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `mobile/src/${directory}/**/*.{ts,tsx}`),
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['../../*', '!../../package.json'], message: 'Import other directories through @/.' },
          { group: ['@/device/native/*'], message: 'Reach the phone through useDevice().' },
          ...APP_LAYERS.slice(0, index)
            .flat()
            .map((directory) => ({ group: [`@/${directory}/*`], allowTypeImports: true })),
        ],
      },
    ],
  },
}))

export default defineConfig(
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'mobile/src/services/generated/']),
  expo,
  {
    settings: { react: { version: '19.2' }, 'import/internal-regex': '^@/' },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': ['error', { zones: [{ target: ['mobile/src', 'mobile/index.ts'], from: 'dev' }] }],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{mobile,dev,e2e}/**/*.{ts,tsx}'],
    ignores: ['mobile/tests/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  layerConfigs,
)

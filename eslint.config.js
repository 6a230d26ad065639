const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const layers = [
    ['app'],
    ['components'],
    ['hooks'],
    ['src/state'],
    ['src/services'],
    ['src/storage'],
    ['src/device'],
    ['src/domain'],
    ['src/types', 'src/data', 'src/theme'],
];
const zones = layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `./${folder}`),
    from: layers
        .slice(0, index + 1)
        .flat()
        .map((folder) => `./${folder}`),
    message: 'Imports run down the layers in docs/architecture.md, never up.',
}));

const wholeLibraries = [
    { name: 'date-fns', message: 'Import one function, as in date-fns/addDays.' },
    { name: '@expo/vector-icons', message: 'Use components/controls/Icon.' },
];
const houseSyntax = [
    { selector: 'TSEnumDeclaration, ClassDeclaration[superClass=null]', message: 'Use types and functions.' },
    {
        selector: 'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy)$/]',
        message: 'Hermes does not have this.',
    },
];
const tests = ['**/*.test.*', '**/*.spec.ts', 'e2e/**', 'testing/**'];

module.exports = defineConfig([
    { ignores: ['dist', 'build', '.expo', 'test-results', '**/*.generated.*'] },
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: true } },
        // tsc checks these, and far faster.
        rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node } } },
    { files: ['testing/**'], languageOptions: { globals: { ...globals.jest } } },
    { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'import/no-restricted-paths': ['error', { zones }],
            'no-restricted-imports': ['error', { paths: wholeLibraries }],
            'no-restricted-syntax': ['error', ...houseSyntax],
        },
    },
    {
        files: ['src/domain/**/*.ts'],
        ignores: tests,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: wholeLibraries,
                    patterns: [
                        { group: ['react*', 'expo*', '@react*'], message: 'The rules know no platform.' },
                        {
                            group: ['@/*'],
                            message: 'Use a relative path, so that the rules load under Node.',
                        },
                    ],
                },
            ],
            'no-restricted-syntax': [
                'error',
                ...houseSyntax,
                {
                    selector:
                        'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
                    message: 'The rules have no clock: take `now` as an argument.',
                },
            ],
        },
    },
]);

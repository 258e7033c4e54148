const path = require('node:path');

const WORKSPACES = ['core', 'app', 'server', 'dev', 'e2e', 'bench'];

const resolvePath = relativePath => path.join(__dirname, relativePath);

const createWorkspaceZone = (workspace, allowedWorkspaces) => ({
  target: resolvePath(workspace),
  from: WORKSPACES.filter(
    name => name !== workspace && !allowedWorkspaces.includes(name),
  ).map(resolvePath),
});

const restrictPackages = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'build/', 'test-results/', '!.ci', '!.*rc.js'],
  settings: {'import/resolver': {typescript: {}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          createWorkspaceZone('core', []),
          createWorkspaceZone('app', ['core']),
          createWorkspaceZone('server', ['core']),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js'],
      env: {node: true},
      parserOptions: {requireConfigFile: false},
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['core/**/*.ts', 'app/**/*.{ts,tsx}'],
      rules: {'import/no-nodejs-modules': 'error'},
    },
    restrictPackages(['core/**'], ['react', 'react-*', '@nestjs/*', 'typeorm']),
    restrictPackages(['server/vision/**'], ['@nestjs/*', 'typeorm', 'pg']),
    {
      files: ['*.test.{ts,tsx}', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'off',
        'import/no-nodejs-modules': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};

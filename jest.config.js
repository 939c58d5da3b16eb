const { createAppProject, nodeProject } = require('./test/setup/jestProjects');

const NODE_TEST_DIRECTORIES = ['<rootDir>/test/domain/', '<rootDir>/test/config/'];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    ...['ios', 'android'].map((platform) => ({
      ...createAppProject(platform),
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    })),
  ],
};

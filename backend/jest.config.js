const swcOptions = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
  },
};

module.exports = {
  testRegex: '\\.(e2e-)?spec\\.ts$',
  transform: { '\\.ts$': ['@swc/jest', swcOptions] },
  moduleNameMapper: { '^@adey/core$': '<rootDir>/../core/src' },
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  testTimeout: 60_000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
};

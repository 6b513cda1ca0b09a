const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
};

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gluestack-ui',
  'nativewind',
  'standard-navigation',
];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(phone|emulator)\\.test\\.ts$'],
    },
    { ...nodeProject, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

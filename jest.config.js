const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const LOGIC_TEST_PATTERN = '/test/(domain|storage|services|shared/utils|shared/profileForms|dev)/';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

// Code without React or native modules is platform-independent, so it runs once, in plain Node.
const logicProject = {
  displayName: 'logic',
  testRegex: `${LOGIC_TEST_PATTERN}.*\\.test\\.js$`,
  testEnvironment: '<rootDir>/test/helpers/TimeZoneEnvironment.js',
  moduleNameMapper,
};

function createPlatformProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpRendering.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper,
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  maxWorkers: '100%',
  // The first render in a test file also transpiles React Native when Jest's cache is cold.
  testTimeout: 120_000,
};

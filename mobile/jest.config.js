// A zone that is behind UTC and changes its clocks, so that date slips fail on every machine.
process.env.TZ = 'America/Chicago';

// Published as ES modules, and not on jest-expo's own list.
const ES_MODULES = ['ky', 'color'];

const project = (platform) => {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [leftAsPublished, ...otherPatterns] = transformIgnorePatterns;
  const [sources, [babelJest, babelOptions]] = Object.entries(transform).find(
    ([, transformer]) => transformer[0] === 'babel-jest',
  );

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: require.resolve('react-native-worklets/jest/resolver'),
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    // Named outright, since Jest runs from the repository's root, where Babel would not find it.
    // The React Compiler is on, as it is in the shipped app.
    transform: {
      [sources]: [
        babelJest,
        {
          ...babelOptions,
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
          configFile: require.resolve('./babel.config'),
        },
      ],
    },
    transformIgnorePatterns: [
      leftAsPublished.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...otherPatterns,
    ],
  };
};

// A first run compiles React Native inside whichever test draws a screen first.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };

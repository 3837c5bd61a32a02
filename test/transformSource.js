const { createTransformer } = require('babel-jest');

/** A test of one function imports its feature's index, but should not load every component. */
const isComponentImport = specifier => /^[.~]\/components\//.test(specifier);

const babelTransformer = createTransformer({
  caller: { name: 'metro', bundler: 'jest' },
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: isComponentImport }],
  ],
});

/** Babel with no platform, and a cache key with no project, so that the projects share its output. */
module.exports = {
  process: babelTransformer.process,
  getCacheKey: (source, filePath, options) =>
    babelTransformer.getCacheKey(source, filePath, { ...options, configString: '' }),
};

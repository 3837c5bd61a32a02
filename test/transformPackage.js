const { transformSync } = require('esbuild');

/** A Jest transformer for packages with no Flow syntax, which esbuild compiles far faster than Babel. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      // Babel's React Native preset drops class fields that only declare a type.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },
};

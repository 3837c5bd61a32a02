/** Each layer may import only those after it. */
const LAYERS = ['app', 'features', 'components', 'hooks', 'services', 'lib', 'contract'];

/** Each feature may import only those before it, and only through their index.ts. */
const FEATURES = [
  'conditions',
  'coverage',
  'place',
  'settings',
  'plus',
  'forecast',
  'species',
  'mark',
  'timeline',
  'planner',
  'share',
];

const TESTS = '/__tests__/';

function matchDirectories(directories) {
  return `^(${directories.join('|')})/`;
}

function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TESTS },
    to: { path: toPath },
  };
}

const layerRules = LAYERS.slice(1).map((layer, index) =>
  forbidImports('layer-order', `^${layer}/`, matchDirectories(LAYERS.slice(0, index + 1))),
);

const featurePaths = FEATURES.map(feature => `features/${feature}`);
const featureRules = featurePaths
  .slice(0, -1)
  .map((path, index) =>
    forbidImports('feature-order', `^${path}/`, matchDirectories(featurePaths.slice(index + 1))),
  );

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...layerRules,
    ...featureRules,
    {
      name: 'feature-entry-point',
      severity: 'error',
      from: { path: '^(app|features/[^/]+)/', pathNot: TESTS },
      to: { path: '^features/', pathNot: ['^$1/', '^features/[^/]+/index\\.ts$'] },
    },
    forbidImports('server-isolation', '^server/', matchDirectories(LAYERS.slice(0, -2))),
    forbidImports('app-isolation', matchDirectories(LAYERS), '^server/'),
    forbidImports(
      'no-tooling-in-release',
      [matchDirectories([...LAYERS, 'server', 'modules', 'data']), '^index\\.ts$'],
      matchDirectories(['dev', 'test', 'e2e', 'bench', 'scripts']),
    ),
  ],
  options: {
    exclude: { path: ['node_modules', '(^|/)dist[-/]', '^(android|ios)/'] },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};

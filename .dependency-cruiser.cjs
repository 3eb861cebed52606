// Imports run one way: route → component → hook → repository → service → core, and server → core.
const LAYERS = ['app', 'components', 'hooks', 'repositories', 'lib', 'services', 'constants'];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-looks-down`,
      severity: 'error',
      from: { path: `^mobile/${layer}/` },
      to: { path: `^mobile/(${LAYERS.slice(0, index + 1).join('|')})/` },
    })),
    {
      name: 'screens-use-hooks',
      severity: 'error',
      from: { path: '^mobile/(app|components)/' },
      to: { path: '^mobile/repositories/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'core-stands-alone',
      severity: 'error',
      from: { path: '^core/' },
      to: { path: '^(mobile|server)/|node_modules/(@?expo|react)' },
    },
    {
      name: 'core-needs-no-node',
      severity: 'error',
      from: { path: '^core/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'server-needs-no-app',
      severity: 'error',
      from: { path: '^server/' },
      to: { path: '^mobile/' },
    },
    {
      name: 'app-needs-no-server',
      severity: 'error',
      from: { path: '^mobile/' },
      to: { path: '^server/' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'imports-resolve',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|@cemetery/|\\.)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(test|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};

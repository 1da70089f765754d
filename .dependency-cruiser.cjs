const SOURCE = '^apps/mobile/src/';
const SHIPPED = '^(apps/mobile/(src/|index\\.ts)|packages/)';
const TESTS = '\\.test\\.tsx?$';

/** The layers that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  domain: [],
  services: ['domain'],
  stores: ['domain', 'services'],
  data: ['domain', 'services'],
  i18n: ['domain', 'services'],
  adapters: ['domain', 'services', 'i18n'],
  application: ['domain', 'services', 'stores', 'data', 'i18n'],
  hooks: ['domain', 'services', 'stores', 'data', 'i18n', 'application', 'navigation/routes'],
  components: [
    'domain',
    'services',
    'stores',
    'data',
    'i18n',
    'application',
    'navigation/routes',
    'hooks',
  ],
  screens: [
    'domain',
    'services',
    'stores',
    'data',
    'i18n',
    'application',
    'navigation/routes',
    'hooks',
    'components',
  ],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `${SOURCE}${layer}/`, pathNot: TESTS },
  to: { path: SOURCE, pathNot: `${SOURCE}(${[layer, ...allowedLayers].join('|')})` },
}));

const rules = [
  ...layerRules,
  {
    name: 'domain-imports-no-framework',
    from: { path: `${SOURCE}domain/`, pathNot: TESTS },
    to: { path: '^packages/|node_modules/(react|expo|drizzle-orm|zustand|i18next)' },
  },
  {
    name: 'operations-run-without-react-native',
    from: { path: `${SOURCE}(application|data|stores|i18n)/`, pathNot: TESTS },
    to: { path: '^packages/|node_modules/(react-native|expo)' },
  },
  {
    name: 'only-data-builds-queries',
    from: { path: SHIPPED, pathNot: [`${SOURCE}data/`, TESTS] },
    to: { path: `node_modules/drizzle-orm|${SOURCE}data/schema` },
  },
  {
    name: 'screens-do-not-import-each-other',
    from: { path: `${SOURCE}screens/([^/]+)/` },
    to: { path: `${SOURCE}screens/`, pathNot: `${SOURCE}screens/$1/` },
  },
  {
    name: 'only-entry-points-import-adapters',
    from: { path: SOURCE, pathNot: [`${SOURCE}adapters/`, TESTS] },
    to: { path: `${SOURCE}adapters/` },
  },
  {
    name: 'shipped-code-imports-no-development-code',
    from: { path: SHIPPED, pathNot: TESTS },
    to: { path: ['^(dev|tools|apps/mobile/test)/', 'node_modules/sql\\.js', TESTS] },
  },
  {
    name: 'design-system-imports-no-app-code',
    from: { path: '^packages/' },
    to: { path: '^apps/' },
  },
  { name: 'no-circular-imports', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/dist/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};

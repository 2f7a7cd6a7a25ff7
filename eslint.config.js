import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const NODE_FILES = ["server/**", "dev/**", "test/**", "scripts/**", "bench/**", "*.config.js"];

const PHONE_IMPORT_RESTRICTIONS = [
  ...["dayjs/plugin/timezone", "dayjs/plugin/timezone.js"].map((name) => ({
    name,
    message: "It returns Invalid Date on Hermes. Use rules/schoolTime.js.",
  })),
  { name: "@expo/vector-icons", message: "It bundles every icon font. Use components/Icon." },
  { name: "@expo-google-fonts/fredoka", message: "Import each weight by its path." },
  {
    name: "react-native",
    importNames: ["Alert", "Image", "SafeAreaView"],
    message: "Use components/Dialog, expo-image or react-native-safe-area-context.",
  },
];

function restrictImports(files, forbiddenDirectories, { paths = [], patterns = [] } = {}) {
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+|\\./)(${["dev", "test", "bench", ...forbiddenDirectories].join("|")})/`,
    message: "Imports run one way: app, then hooks and components, then services, then rules.",
  };
  return {
    files,
    rules: { "no-restricted-imports": ["error", { paths, patterns: [layerPattern, ...patterns] }] },
  };
}

const phoneOptions = { paths: PHONE_IMPORT_RESTRICTIONS };
const reactFreeOptions = { paths: [...PHONE_IMPORT_RESTRICTIONS, { name: "react" }] };
const UI_DIRECTORIES = ["app", "components", "hooks", "contexts"];

export default defineConfig([
  globalIgnores(["dist", "**/.expo", "**/.cache", "test-results", "android", "ios"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-shadow": "error",
      "prefer-const": "error",
      // Metro and Node report unresolved imports; these rules would parse node_modules to repeat that.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: NODE_FILES, languageOptions: { ecmaVersion: "latest", globals: globals.node } },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["index.js", "{app,components,hooks,contexts,services,utils,config,constants,rules}/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "Intl", message: "Hermes lacks most of Intl." }],
      "no-restricted-properties": [
        "error",
        { object: "crypto", property: "randomUUID", message: "Use expo-crypto." },
        ...[
          "groupBy",
          "toSorted",
          "toSpliced",
          "toLocaleString",
          "toLocaleDateString",
          "toLocaleTimeString",
        ].map((property) => ({ property, message: "Hermes may lack it." })),
      ],
    },
  },
  restrictImports(["index.js", "app/**"], ["server"], phoneOptions),
  restrictImports(["{components,hooks,contexts}/**"], ["server", "app"], phoneOptions),
  restrictImports(
    ["{services,utils,config,constants}/**"],
    ["server", ...UI_DIRECTORIES],
    reactFreeOptions,
  ),
  restrictImports(
    ["rules/**"],
    ["server", "services", "utils", ...UI_DIRECTORIES],
    reactFreeOptions,
  ),
  restrictImports(["server/**"], ["services", "utils", "config", "constants", ...UI_DIRECTORIES]),
]);

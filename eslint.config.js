import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const NODE_FILES = ["server/**", "dev/**", "test/**", "scripts/**", "bench/**", "*.config.js"];

const REACT_FILES = ["index.js", "{app,components,hooks,contexts,test/app}/**"];

// React's rules are the slowest, even in files that do not use React.
const scopedExpoConfig = expoConfig.map((config) =>
  config.plugins?.react ? { ...config, files: REACT_FILES } : config,
);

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

// Each of these chooses a browser implementation by Platform.OS.
const FILES_WITH_BROWSER_CODE = [
  "config/apiUrl.js",
  "services/device/**",
  "components/addEmailBreaks.jsx",
  "components/form/{CredentialsForm,PickerTrigger,TextBox}.jsx",
];

const INTL_RESTRICTION = { name: "Intl", message: "Hermes lacks most of Intl." };

const BROWSER_GLOBAL_RESTRICTIONS = [
  "window",
  "document",
  "navigator",
  "localStorage",
  "sessionStorage",
  "Blob",
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  // Browser globals that would hide a forgotten import.
  "Image",
  "Screen",
  "StyleSheet",
  "Text",
].map((name) => ({ name, message: "It is missing or differs on a phone. Use services/device." }));

const BROWSER_SYNTAX_RESTRICTIONS = [
  {
    selector: "JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]",
    message: "A phone cannot render DOM elements.",
  },
  {
    selector: "JSXElement[openingElement.name.name!=/Text$|Heading$/] > JSXText[value=/\\S/]",
    message: "A phone renders text only inside AppText.",
  },
  {
    selector:
      "JSXExpressionContainer > LogicalExpression[operator='&&']:matches([left.property.name=/^length$|_count$|Count$/], [left.name=/Count$/])",
    message: "This renders 0 outside AppText. Compare the number with 0.",
  },
  {
    selector:
      "Property[key.name=/^(whiteSpace|wordBreak|overflow[XY]|overflowWrap|textOverflow|fieldSizing|grid[A-Z]\\w+|transition[A-Z]\\w+)$/], Property[key.name=/^(position|display)$/][value.value=/^(fixed|sticky|block|grid|inline)/]",
    message: "This style works only in a browser.",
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
  scopedExpoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-duplicate-imports": "error",
      "no-shadow": "error",
      "prefer-const": "error",
      // These resolve every import, only to repeat what Metro, Node or a rule above reports.
      "import/no-duplicates": "off",
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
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
      "no-restricted-globals": ["error", INTL_RESTRICTION, ...BROWSER_GLOBAL_RESTRICTIONS],
      "no-restricted-syntax": ["error", ...BROWSER_SYNTAX_RESTRICTIONS],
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
  {
    files: FILES_WITH_BROWSER_CODE,
    rules: { "no-restricted-globals": ["error", INTL_RESTRICTION], "no-restricted-syntax": "off" },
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

import { defineConfig } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const SHARED = ["src/i18n", "utils", "constants"];
const LOOK = ["src/design", "context/ThemeContext.js", ...SHARED];

/** What each part may import besides itself and packages. docs/architecture.md explains the layers. */
const MAY_IMPORT = {
  "index.js": ["Root.js", "device"],
  device: ["notifications/reminderScheduler.js", ...SHARED],
  "Root.js": ["components/shell", "context"],
  app: ["hooks", "components", ...SHARED],
  components: LOOK,
  "components/ui": LOOK,
  hooks: [
    "app.json",
    "context",
    "actions",
    "storage/state.js",
    "storage/names.js",
    "storage/queue.js",
    ...SHARED,
  ],
  context: [
    "actions",
    "notifications",
    "services",
    "storage",
    "src/design",
    ...SHARED,
  ],
  actions: ["notifications", "services", "storage", ...SHARED],
  notifications: SHARED,
  services: ["storage", ...SHARED],
  storage: ["utils", "constants"],
  src: ["utils", "constants"],
  utils: ["constants"],
  constants: [],
  server: SHARED,
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: ".",
    except: [target, "node_modules", ...allowed],
  })),
  { target: "dev", from: ["test", "__tests__"] },
];

const NOT_TAKEN = [
  "crypto-js",
  "expo-crypto",
  "expo-constants",
  "lodash",
  "expo-linear-gradient",
  "react-native-webview",
  "lucide-react-native",
];

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/"] },
  expo,
  {
    files: ["**/*.js", "**/*.cjs"],
    // Following imports into packages takes minutes, and the bundles prove them anyway.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", ["sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-restricted-imports": [
        "error",
        ...NOT_TAKEN,
        "@react-native-async-storage/async-storage",
        "@shopify/flash-list",
      ],
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["storage/disk.js", "components/ui/List.js"],
    rules: { "no-restricted-imports": "off" },
  },
  {
    files: ["utils/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "node:*"] },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "Math", property: "random" },
      ],
    },
  },
  {
    files: ["{server,scripts,dev,test,__tests__}/**", "**/*.cjs"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["__tests__/**", "test/**"],
    languageOptions: { globals: globals.jest },
  },
]);

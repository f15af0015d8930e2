import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

const DYNAMIC_IMPORT_PLUGIN = "@babel/plugin-transform-dynamic-import";

const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/__tests__/**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/__tests__/app/"],
  transform: {
    "\\.js$": [
      "babel-jest",
      {
        plugins: [
          "babel-plugin-transform-import-meta",
          DYNAMIC_IMPORT_PLUGIN,
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
};

/** Renders the routes with React Native's components for `platform`, "ios" or "android". */
function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const scriptPattern = "\\.[jt]sx?$";
  const [, babelOptions] = preset.transform[scriptPattern];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/app/**/*.test.js"],
    setupFiles: ["<rootDir>/test/native/mockNativeModules.js"],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transform: {
      [scriptPattern]: [
        "babel-jest",
        {
          ...babelOptions,
          presets: ["babel-preset-expo"],
          plugins: [DYNAMIC_IMPORT_PLUGIN],
        },
      ],
    },
  };
}

export default {
  testTimeout: 180_000,
  projects: [
    nodeProject,
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};

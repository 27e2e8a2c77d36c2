const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "@noble",
  "uniwind",
  "uuid",
  "its-fine",
  "fractional-indexing",
  "rbush",
  "quickselect",
]

/** Component tests run once as each phone, so that they take the native code paths. */
const onPlatform = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/native-modules.tsx"],
  moduleNameMapper: { "\\.css$": "<rootDir>/testing/stylesheet.ts", "^@/(.*)$": "<rootDir>/$1" },
  transform: {
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
})

module.exports = { projects: ["ios", "android"].map(onPlatform), testTimeout: 60_000 }

import js from "@eslint/js"
import reactHooks from "eslint-plugin-react-hooks"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import tseslint from "typescript-eslint"

const tests = ["**/*.test.{ts,tsx}", "**/*.{spec,cluster}.ts", "**/testing/**"]
const react = ["react", "react/*", "react-native*", "expo", "expo-*", "expo/*"]

/** Imports point one way: app → client → notebook ← api. */
const forbid = (folder, group) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: tests,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { group, message: "Imports point one way: app → client → notebook ← api." },
          { regex: "(^|/)testing/", message: "Test stand-ins stay out of the product." },
          {
            regex: "^(\\.\\./)+(backend|frontend|packages|apps)/",
            message: "Import another workspace package by its name.",
          },
        ],
      },
    ],
  },
})

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.data", "**/*.generated.*", "**/*-env.d.ts"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{backend,frontend,packages}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: { "no-console": "error", "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: ["frontend/apps/app/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro, Babel, Jest and Expo's config plugins load CommonJS.
    files: ["frontend/apps/app/**/*.js", ...tests],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbid("packages/notebook/src", ["@sitenote/*", "node:*", ...react]),
  forbid("frontend/packages/client/src", ["@sitenote/api", "@sitenote/app", "node:*", ...react]),
  forbid("frontend/apps/app", ["@sitenote/api", "node:*"]),
  forbid("backend/api/src", ["@sitenote/client", "@sitenote/app", ...react])
)

const path = require("node:path")
const { generateSW } = require("workbox-build")

const dist = path.join(__dirname, "..", "dist")
const textFonts = "**/BIZUD*.ttf"

// Lets a browser start the app with no network. API replies are never cached here: the sync client
// keeps them for each person. The large text fonts are kept once they have been used.
generateSW({
  swDest: path.join(dist, "sw.js"),
  globDirectory: dist,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
  globIgnores: [textFonts],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  navigateFallback: "index.html",
  // The cached page carries an opener policy, which would cut the sign-in popup off from the app.
  navigateFallbackDenylist: [/^\/app\/sign-in/],
  runtimeCaching: [
    {
      urlPattern: /\/app\/assets\/.+\.ttf$/,
      handler: "CacheFirst",
      options: { cacheName: "fonts", expiration: { maxEntries: 6 } },
    },
  ],
  clientsClaim: true,
  skipWaiting: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // Bundling the worker without minifying it saves several seconds of each build.
  mode: "development",
  disableDevLogs: true,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"))
})

module.exports = api => {
  api.cache(true)
  // zustand's middleware reads import.meta, which a classic script cannot parse.
  return { presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]] }
}

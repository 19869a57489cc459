// zustand reads import.meta, which a browser refuses outside a module.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };

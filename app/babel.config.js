// React Native's own preset cannot compile zod's `export * as` syntax.
module.exports = { presets: ['babel-preset-expo'] };

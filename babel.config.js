module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest's module system has no dynamic import().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});

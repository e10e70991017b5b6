module.exports = (api) => {
  // Paper's plugin rewrites imports so that a release leaves out the components it never draws.
  const plugins = api.env('production') ? ['react-native-paper/babel'] : [];
  return { presets: ['babel-preset-expo'], plugins };
};

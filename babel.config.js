module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Outlining hoists callbacks out of worklets, and calling them crashes the UI thread.
      { 'react-compiler': { environment: { enableFunctionOutlining: false } } },
    ],
  ],
};

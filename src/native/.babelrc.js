module.exports = {
  overrides: [
    {
      test: './buildSettings.ts',
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};

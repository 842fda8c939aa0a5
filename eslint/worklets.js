// Jest and the browser run worklets on one thread, so only a phone would crash on these.
module.exports = {
  files: ['src/**/*.worklet.js'],
  rules: {
    'no-use-before-define': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector: "Program[body.0.directive!='worklet']",
        message: "Start the file with the 'worklet' directive.",
      },
      {
        selector: 'ImportDeclaration[source.value!=/\\.worklet$/]',
        message: 'A worklet can call only worklets. Import from a *.worklet.js file.',
      },
      {
        selector: 'ImportNamespaceSpecifier',
        message: 'A worklet cannot capture a module. Use named imports.',
      },
      {
        selector: ":matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind!='const']",
        message: 'Each thread has its own copy of a module variable. Keep it in the scene state.',
      },
      {
        selector:
          ":function > .params:matches(AssignmentPattern[right.type!='Literal'], :has(AssignmentPattern[right.type!='Literal']))",
        message: 'A default parameter cannot read captured variables. Use ?? in the body.',
      },
    ],
  },
};

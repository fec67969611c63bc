const icons = require('@mdi/js');

// Metro keeps unused exports, and the whole icon set is 3 MB: this puts each icon's path where it is imported.
const inlineIcons = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      path.replaceWithMultiple(
        path.node.specifiers.map(({ imported, local }) => template.statement.ast`const ${local} = ${types.stringLiteral(icons[imported.name])};`)
      );
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', inlineIcons],
  env: {
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    development: { plugins: [['transform-inline-environment-variables', { include: ['SERVER_URL'] }]] },
    production: { plugins: [['transform-inline-environment-variables', { include: ['SERVER_URL'] }]] },
  },
};

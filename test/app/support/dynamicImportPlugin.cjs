// babel-preset-expo leaves import() to Metro, and Jest's CommonJS runtime cannot evaluate it.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (!path.get("callee").isImport()) return;
      path.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`,
      );
    },
  },
});

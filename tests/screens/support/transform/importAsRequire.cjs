// A Babel plugin, since Jest runs CommonJS and has no import().
module.exports = ({ template }) => ({
  visitor: {
    Import: ({ parentPath: call }) => {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});

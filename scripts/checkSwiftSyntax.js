// Prints the syntax errors of the Swift files given as arguments. Run by checkNativeSyntax.sh,
// which puts the parser on NODE_PATH.
const { readFileSync } = require('node:fs');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');

/** Returns the innermost nodes that contain an error. */
function findErrorNodes(node) {
  if (!node.hasError && !node.isMissing) return [];
  const descendants = node.children.flatMap(findErrorNodes);
  return descendants.length > 0 ? descendants : [node];
}

const parser = new Parser();
parser.setLanguage(Swift);

for (const filePath of process.argv.slice(2)) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  for (const { startPosition, text } of findErrorNodes(rootNode)) {
    const location = `${filePath}:${startPosition.row + 1}:${startPosition.column + 1}`;
    console.error(`${location}: syntax error near "${text.slice(0, 60)}"`);
    process.exitCode = 1;
  }
}

// Parses the app's Swift and Kotlin, which no other check reads. It finds syntax errors, but not type errors.
// Node's --liftoff-only skips optimizing the Swift grammar, which takes far longer than parsing.
const fs = require('node:fs');
const path = require('node:path');
const { globSync } = require('tinyglobby');
const { Language, Parser } = require('web-tree-sitter');
const { ROOT_DIRECTORY } = require('./expoProject');

const EXTENSIONS_BY_GRAMMAR = { swift: 'swift', kotlin: 'kt' };

/** Returns the innermost node of the first syntax error under `node`. */
function findFirstError(node) {
    const child = node.children.find(({ hasError }) => hasError);
    return child ? findFirstError(child) : node;
}

async function checkSources(grammar, extension) {
    const parser = new Parser();
    parser.setLanguage(await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)));
    const pattern = `plainlight-frontend/{modules,plugins,targets}/**/*.${extension}`;
    const sourcePaths = globSync(pattern, { cwd: ROOT_DIRECTORY, ignore: ['**/build/**'] });
    if (sourcePaths.length === 0) {
        throw new Error(`No file matches ${pattern}`);
    }
    for (const sourcePath of sourcePaths) {
        const { rootNode } = parser.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8'));
        if (rootNode.hasError) {
            const { row, column } = findFirstError(rootNode).startPosition;
            throw new Error(`Syntax error at ${sourcePath}:${row + 1}:${column + 1}`);
        }
    }
    console.log(`${sourcePaths.length} .${extension} files parse`);
}

async function checkAllSources() {
    await Parser.init();
    for (const [grammar, extension] of Object.entries(EXTENSIONS_BY_GRAMMAR)) {
        await checkSources(grammar, extension);
    }
}

checkAllSources();

import { difference } from 'es-toolkit';
import ts from 'typescript';

export type NativePlatform = 'ios' | 'android';

const MODULE_IMPORT = /\brequire(?:Optional)?NativeModule(?:<\w+>)?\(\s*'(\w+)'/g;
const MODULE_DEFINITION = /\bName\("(\w+)"\)/g;
const FUNCTION_DEFINITION = /\b(?:Async)?Function(?:<.*?>)?\("(\w+)"/g;
const TYPE_OR_FIELD = /\b(?:struct|class) (\w+)|@Field\s+(?:val|var) (\w+)/g;
const COMMENT = /\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm;

/** Compares the names that TypeScript declares for `platform` with those its native code defines. */
export function findNameMismatches(
  typeScriptSource: string,
  nativeSource: string,
  platform: NativePlatform,
): string[] {
  const declared = listDeclaredNames(typeScriptSource, platform);
  const defined = listDefinedNames(nativeSource.replace(COMMENT, ''));
  return [
    ...difference(declared, defined).map((name) => `${name} is not defined on ${platform}`),
    ...difference(defined, declared).map((name) => `${name} on ${platform} is not declared`),
  ];
}

/** Reads the methods of `declare class …` and the fields of each interface named `…Record`. */
function listDeclaredNames(source: string, platform: NativePlatform): string[] {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);

  function isAvailable(node: ts.Node): boolean {
    const tag = ts.getJSDocTags(node).find(({ tagName }) => tagName.text === 'platform');
    return tag === undefined || tag.comment === platform;
  }

  const functions = statements
    .filter(ts.isClassDeclaration)
    .flatMap(({ members }) => members.filter(ts.isMethodDeclaration).filter(isAvailable))
    .map(({ name }) => `function ${name.getText()}`);
  const fields = statements
    .filter(ts.isInterfaceDeclaration)
    .filter((record) => record.name.text.endsWith('Record') && isAvailable(record))
    .flatMap((record) =>
      record.members
        .filter(isAvailable)
        .map((field) => `field ${record.name.text}.${field.name?.getText()}`),
    );
  return [...listMatches(source, MODULE_IMPORT, 'module'), ...functions, ...fields];
}

/** Expo's Swift and Kotlin definitions are alike enough to share the patterns. */
function listDefinedNames(source: string): string[] {
  const fields: string[] = [];
  let recordName = '';
  for (const [, typeName, fieldName] of source.matchAll(TYPE_OR_FIELD)) {
    if (typeName) recordName = typeName;
    else fields.push(`field ${recordName}.${fieldName}`);
  }
  return [
    ...listMatches(source, MODULE_DEFINITION, 'module'),
    ...listMatches(source, FUNCTION_DEFINITION, 'function'),
    ...fields,
  ];
}

function listMatches(source: string, pattern: RegExp, kind: string): string[] {
  return [...source.matchAll(pattern)].map(([, name]) => `${kind} ${name}`);
}

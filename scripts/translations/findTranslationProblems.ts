import { difference, escapeRegExp, uniq } from 'es-toolkit';
import ts from 'typescript';

export interface MessageTable {
  [name: string]: string | MessageTable;
}

/** Reports keys that only one language has, and messages whose placeholders differ. */
export function findMismatches(english: MessageTable, chinese: MessageTable): string[] {
  const englishMessages = new Map(flattenMessages(english));
  const chineseMessages = new Map(flattenMessages(chinese));

  const problems = difference([...chineseMessages.keys()], [...englishMessages.keys()]).map(
    (key) => `${key} is missing in en`,
  );
  for (const [key, englishText] of englishMessages) {
    const chineseText = chineseMessages.get(key);
    if (chineseText === undefined) {
      problems.push(`${key} is missing in zh`);
    } else if (formatPlaceholders(englishText) !== formatPlaceholders(chineseText)) {
      problems.push(
        `${key} has placeholders [${formatPlaceholders(englishText)}] in en but [${formatPlaceholders(chineseText)}] in zh`,
      );
    }
  }
  return problems;
}

/** A key is used when a string literal equals it, or a template such as `home.${mode}` fits it. */
export function findUnusedKeys(table: MessageTable, sources: readonly string[]): string[] {
  const literals = new Set<string>();
  const templates: RegExp[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) literals.add(node.text);
    if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      const parts = [node.head.text, ...node.templateSpans.map((span) => span.literal.text)];
      templates.push(new RegExp(`^${parts.map(escapeRegExp).join('[^.]+')}$`));
    }
    node.forEachChild(visitNode);
  }
  for (const source of sources) {
    visitNode(ts.createSourceFile('source.tsx', source, ts.ScriptTarget.Latest));
  }

  return flattenMessages(table)
    .filter(([key]) => !literals.has(key) && !templates.some((template) => template.test(key)))
    .map(([key]) => `${key} is unused`);
}

/** Lists `[key, text]` pairs. The plural forms of a message are joined into one text. */
function flattenMessages(table: MessageTable, prefix = ''): [string, string][] {
  return Object.entries(table).flatMap(([name, value]): [string, string][] => {
    const key = prefix + name;
    if (typeof value === 'string') return [[key, value]];
    if (typeof value.other === 'string') return [[key, Object.values(value).join(' ')]];
    return flattenMessages(value, `${key}.`);
  });
}

function formatPlaceholders(text: string): string {
  return uniq(text.match(/%\{\w+\}/g) ?? [])
    .sort()
    .join(', ');
}

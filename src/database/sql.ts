import type { SqlValue } from '@/platform/SqlConnection';

/** A statement or fragment, with its values kept apart from its text. */
export class SqlQuery {
  constructor(
    readonly text: string,
    readonly params: SqlValue[] = [],
  ) {}
}

/** Binds every interpolated value as a parameter, and inlines nested fragments. */
export function sql(
  strings: TemplateStringsArray,
  ...values: (SqlValue | boolean | SqlQuery)[]
): SqlQuery {
  let text = strings[0] ?? '';
  const params: SqlValue[] = [];
  values.forEach((value, index) => {
    if (value instanceof SqlQuery) {
      text += value.text;
      params.push(...value.params);
    } else {
      text += '?';
      params.push(typeof value === 'boolean' ? Number(value) : value);
    }
    text += strings[index + 1];
  });
  return new SqlQuery(text, params);
}

/** The right-hand side of `IN`. One JSON parameter avoids SQLite's limit on parameter count. */
export function sqlList(values: readonly (string | number)[]): SqlQuery {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function joinSql(
  fragments: readonly SqlQuery[],
  separator: ' AND ' | ' OR ' | ', ' | ' UNION ' | ' UNION ALL ',
): SqlQuery {
  return new SqlQuery(
    fragments.map((fragment) => fragment.text).join(separator),
    fragments.flatMap((fragment) => fragment.params),
  );
}

import { findMismatches, findUnusedKeys } from '../findTranslationProblems';

describe('findMismatches', () => {
  it('reports a key that either language lacks', () => {
    expect(findMismatches({ home: { title: 'Photos' } }, { home: { empty: '空' } })).toEqual([
      'home.empty is missing in en',
      'home.title is missing in zh',
    ]);
  });

  it('reports a placeholder that differs', () => {
    expect(findMismatches({ size: 'Frees %{size}' }, { size: '释放 %{bytes}' })).toEqual([
      'size has placeholders [%{size}] in en but [%{bytes}] in zh',
    ]);
  });

  it('accepts different plural forms with the same placeholders', () => {
    const english = { items: { one: 'One item', other: '%{count} items' } };
    expect(findMismatches(english, { items: { other: '%{count} 项' } })).toEqual([]);
  });
});

describe('findUnusedKeys', () => {
  const table = { home: { title: 'Photos', mode: { day: 'Day', year: 'Year' } } };

  it('counts only the key that a literal names', () => {
    expect(findUnusedKeys(table, ["t('home.mode.day')"])).toEqual([
      'home.title is unused',
      'home.mode.year is unused',
    ]);
  });

  it('counts every key that a template fits', () => {
    expect(findUnusedKeys(table, ['t(`home.mode.${mode}`)'])).toEqual(['home.title is unused']);
  });

  it('ignores a key in a comment', () => {
    expect(findUnusedKeys({ title: 'Photos' }, ["// t('title')"])).toEqual(['title is unused']);
  });
});

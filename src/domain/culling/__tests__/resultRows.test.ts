import { buildResultRows } from '../resultRows';

describe('buildResultRows', () => {
  it('lists blurry lone photos, then groups, then the other lone photos', () => {
    const rows = buildResultRows(
      [
        { id: 'fine', kind: 'lone' },
        { id: 'burst', kind: 'burst' },
        { id: 'blurred', kind: 'lone' },
      ],
      new Set(['blurred']),
    );

    expect(rows).toMatchObject([
      { section: 'blurry' },
      { groupIds: ['blurred'] },
      { groupId: 'burst' },
      { section: 'lone' },
      { groupIds: ['fine'] },
    ]);
  });

  it('puts three lone photos in a row', () => {
    const outline = ['a', 'b', 'c', 'd'].map((id) => ({ id, kind: 'lone' as const }));

    expect(buildResultRows(outline, new Set())).toMatchObject([
      { photoCount: 4 },
      { groupIds: ['a', 'b', 'c'] },
      { groupIds: ['d'] },
    ]);
  });
});

import { version } from '../../../../package.json';
import { getUnseenNotes, isUpgrade, RELEASE_NOTES, type ReleaseNote } from '../releaseNotes';

function buildNote(noteVersion: string): ReleaseNote {
  return { version: noteVersion, date: '2027-01-01', items: { en: [], zh: [] } };
}

describe('isUpgrade', () => {
  it('compares versions numerically', () => {
    expect(isUpgrade('1.10.0', '1.9.0')).toBe(true);
  });

  it('is false on a first install', () => {
    expect(isUpgrade('1.0.0', null)).toBe(false);
  });

  it('is false after a downgrade', () => {
    expect(isUpgrade('1.9.0', '1.10.0')).toBe(false);
  });
});

describe('getUnseenNotes', () => {
  it('includes the versions that the user skipped', () => {
    const notes = ['1.2.0', '1.1.0', '1.0.0'].map(buildNote);

    expect(getUnseenNotes(notes, '1.0.0').map((note) => note.version)).toEqual(['1.2.0', '1.1.0']);
  });
});

describe('the bundled data', () => {
  it('starts with the release note of this version', () => {
    expect(RELEASE_NOTES[0]?.version).toBe(version);
  });

  it.each(RELEASE_NOTES)('has each item of $version in both languages', ({ items }) => {
    expect(items.zh).toHaveLength(items.en.length);
  });
});

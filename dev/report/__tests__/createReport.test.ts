import { createJpeg, createLibraryDirectory } from '../../library/__tests__/createLibraryDirectory';
import { createReport } from '../createReport';

describe('createReport', () => {
  it('reports an undecodable file on its day, with null scores', async () => {
    const directory = await createLibraryDirectory({
      'a.heic': 'not an image',
      'library.json': JSON.stringify({
        assets: [{ file: 'a.heic', createdAt: '2026-05-01T10:00:00' }],
      }),
    });

    const { assets } = await createReport(directory, []);

    expect(assets).toEqual([
      {
        file: 'a.heic',
        day: '2026-05-01',
        hasLocation: false,
        sharpness: null,
        exposure: null,
        groupId: null,
        retakeGroupId: null,
        verdict: null,
        score: null,
        reasons: null,
      },
    ]);
  });

  it('finds files by the labels and text of library.json', async () => {
    const jpeg = await createJpeg();
    const assets = [
      { file: 'a.jpg', labels: ['adult_cat'] },
      { file: 'b.jpg', text: 'EXIT' },
    ];
    const directory = await createLibraryDirectory({
      'a.jpg': jpeg,
      'b.jpg': jpeg,
      'library.json': JSON.stringify({ assets }),
    });

    const { searches } = await createReport(directory, ['猫', 'exit', 'dog']);

    expect(searches).toEqual({ 猫: ['a.jpg'], exit: ['b.jpg'], dog: [] });
  });

  it('finds files by the title of their album', async () => {
    const directory = await createLibraryDirectory({
      'a.jpg': await createJpeg(),
      'library.json': JSON.stringify({ albums: [{ title: 'Reunion', files: ['a.jpg'] }] }),
    });

    const { searches } = await createReport(directory, ['reunion']);

    expect(searches).toEqual({ reunion: ['a.jpg'] });
  });
});

import { parseLocalTime } from '@test/builders';
import {
  openSearchLibrary,
  type QueryCase,
  type SearchLibrary,
} from '@test/search/openSearchLibrary';

describe('dates, kinds, places and albums', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      beach2024: { labels: ['Beach'], capturedAt: parseLocalTime('2024-05-20T10:00') },
      beach2025: { labels: ['Beach'], capturedAt: parseLocalTime('2025-05-03T10:00') },
      video: { mediaType: 'video', capturedAt: parseLocalTime('2025-12-31T23:30') },
      live: { mediaType: 'live', isFavorite: true, capturedAt: parseLocalTime('2023-01-01T10:00') },
      invoice: {
        isScreenshot: true,
        text: '电子发票',
        capturedAt: parseLocalTime('2023-01-01T10:00'),
      },
      chat: {
        isScreenshot: true,
        text: 'video 视频',
        capturedAt: parseLocalTime('2023-01-01T10:00'),
      },
      receipt: { labels: ['Receipt'], capturedAt: parseLocalTime('2023-01-01T10:00') },
      newYork: { lat: 40.71, lon: -74.01, capturedAt: parseLocalTime('2022-08-01T10:00') },
      shanghai: {
        lat: 31.23,
        lon: 121.47,
        labels: ['Dog'],
        capturedAt: parseLocalTime('2022-08-01T10:00'),
      },
    });
    await library.setPlace('newYork', 'New York', 'United States', 'US');
    await library.setPlace('shanghai', '上海市', '中国', 'CN');
    await library.addToAlbum('video', 'Grandma’s 80th');
    await library.addToAlbum('live', '暑假回忆');
  });

  it.each<QueryCase>([
    ['2025', ['beach2025', 'video']],
    ['beach 2025', ['beach2025']],
    ['May 2025', ['beach2025']],
    ['2025年5月', ['beach2025']],
    ['2025年五月的海边', ['beach2025']],
    ['2025-05', ['beach2025']],
    ['may', ['beach2024', 'beach2025']],
    ['12月', ['video']],
    ['Dec 31, 2025', ['video']],
    ['5/3/2025', ['beach2025']],
    ['summer 2022', ['newYork', 'shanghai']],
    ['2025年春天的海边', ['beach2025']],
    ['beach 2023-2024', ['beach2024']],
  ])('finds assets by date for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it.each<QueryCase>([
    ['videos', ['video']],
    ['视频', ['video']],
    ['live photo', ['live']],
    ['实况照片', ['live']],
    ['favourites', ['live']],
    ['screenshots', ['chat', 'invoice']],
    ['发票', ['invoice', 'receipt']],
    ['发票 截图', ['invoice']],
  ])('finds assets by kind for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it.each<QueryCase>([
    ['new york', ['newYork']],
    ['new yo', ['newYork']],
    ['USA', ['newYork']],
    ['美国', ['newYork']],
    ['china', ['shanghai']],
    ['上海', ['shanghai']],
    ['上海的狗', ['shanghai']],
  ])('finds assets by place for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('does not match one character of a place name', async () => {
    expect(await library.search('海')).toEqual([]);
  });

  it.each<QueryCase>([
    ["grandma's 80th", ['video']],
    ['暑假', ['live']],
  ])('finds assets by album title for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });
});

describe('dates relative to Wednesday, 11 March 2026', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      thisWeek: { capturedAt: parseLocalTime('2026-03-10T10:00') },
      lastWeek: { labels: ['Cat'], capturedAt: parseLocalTime('2026-03-04T10:00') },
      lastSummer: { labels: ['Cat'], capturedAt: parseLocalTime('2025-07-15T10:00') },
      earlierSummer: { capturedAt: parseLocalTime('2024-07-15T10:00') },
    });
  });
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(parseLocalTime('2026-03-11T12:00')));
  afterEach(() => jest.restoreAllMocks());

  it.each<QueryCase>([
    ['photos from last week', ['lastWeek']],
    ['上周拍的猫', ['lastWeek']],
    ['this month', ['lastWeek', 'thisWeek']],
    ['cats last summer', ['lastSummer']],
    ['去年夏天', ['lastSummer']],
  ])('finds assets for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });
});

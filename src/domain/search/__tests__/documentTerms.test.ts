import { createHash } from 'node:crypto';

import { getDocumentTerms, SEARCH_INDEX_VERSION } from '../documentTerms';
import { getConcepts } from '../synonymMap';

// If this fails, set SEARCH_INDEX_VERSION to the expected value, so that installed apps re-index.
it('has a version that matches the synonym map and the tokeniser', () => {
  const emptyDocument = { labels: [], texts: [], albumTitles: [], place: null };
  const labelTerms = [...getConcepts().values()]
    .flatMap(({ en }) => en)
    .map((label) => getDocumentTerms({ ...emptyDocument, labels: [label] }));
  const textTerms = getDocumentTerms({
    labels: ['unmapped_label'],
    texts: ['Ｃafé’s “A_1” 100% e-mail@x.org 👍🏽', '臺灣中关村5月 カメラ Выход 서울'],
    albumTitles: ['Summer 2025'],
    place: { city: '上海市', country: 'China', countryCode: 'CN' },
  });
  const digest = createHash('sha256')
    .update(JSON.stringify([labelTerms, textTerms]))
    .digest('hex');
  expect(SEARCH_INDEX_VERSION).toBe(digest.slice(0, 8));
});

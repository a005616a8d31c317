import { findConceptId, getBroaderConceptIds, getConcepts, getLabelNames } from '../synonymMap';
import { getNameKey } from '../tokens';

const concepts = [...getConcepts()];

describe('synonyms.json', () => {
  it('has at least 500 concepts', () => {
    expect(concepts.length).toBeGreaterThanOrEqual(500);
  });

  it('gives every concept a Chinese display name', () => {
    expect(concepts.filter(([, { zh }]) => !/\p{Script=Han}/u.test(zh[0]))).toEqual([]);
  });

  it('uses no name twice', () => {
    const keys = concepts
      .flatMap(([, { en, zh, emoji = [] }]) => [...en, ...zh, ...emoji])
      .map(getNameKey);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('refers only to broader concepts that exist', () => {
    const broaderIds = concepts.flatMap(([id]) => getBroaderConceptIds(id));
    expect(broaderIds.filter((id) => !getConcepts().has(id))).toEqual([]);
  });
});

it.each([
  ['Cat', 'cat'],
  ['adult_cat', 'cat'],
  ['sunset_sunrise', 'sunset'],
  ['Pixie-bob', 'pixie_bob'],
  ['Cookware and bakeware', 'cookware'],
  ['oranges', 'orange'],
  ['Glasses', 'glasses'],
])('maps the label %s to the concept %s', (label, expectedId) => {
  expect(findConceptId(label)).toBe(expectedId);
});

describe('getLabelNames', () => {
  it('names each concept once, in the given language', () => {
    expect(getLabelNames(['adult_cat', 'cat', 'sunset_sunrise'], 'zh')).toEqual(['猫', '日落']);
  });

  it('leaves out generic labels beside specific ones', () => {
    expect(getLabelNames(['outdoor', 'structure', 'bridge'], 'en')).toEqual(['Bridge']);
  });

  it('keeps generic labels when there are no others', () => {
    expect(getLabelNames(['outdoor'], 'en')).toEqual(['Outdoors']);
  });

  it('shows a label outside the map in English only', () => {
    expect(getLabelNames(['rolling_pin'], 'en')).toEqual(['Rolling pin']);
    expect(getLabelNames(['rolling_pin'], 'zh')).toEqual([]);
  });
});

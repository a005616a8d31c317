import { getWordForms } from '../wordForms';

it.each([
  ['cat', 'cats'],
  ['beach', 'beaches'],
  ['bus', 'buses'],
  ['horse', 'horses'],
  ['puppy', 'puppies'],
  ['cookie', 'cookies'],
  ['tomato', 'tomatoes'],
  ['leaf', 'leaves'],
  ['knife', 'knives'],
  ['ice cream', 'ice creams'],
])('relates %s and %s in both directions', (singular, plural) => {
  expect(getWordForms(singular)).toContain(plural);
  expect(getWordForms(plural)).toContain(singular);
});

it.each([
  ['car', 'cares'],
  ['class', 'clas'],
  ['is', 'i'],
])('does not relate %s to %s', (word, otherWord) => {
  expect(getWordForms(word)).not.toContain(otherWord);
});

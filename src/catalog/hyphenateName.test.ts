import { hyphenateName } from './hyphenateName';

it.each([
  ['Wintergoldhähnchen', 'Wintergold\u00ADhähnchen'],
  ['Mönchsgrasmücke', 'Mönchs\u00ADgrasmücke'],
  ['Yellowhammer', 'Yellow\u00ADhammer'],
  ['Rougequeue à front blanc', 'Rougequeue à front blanc'],
])('hyphenates %s only between compound parts', (name, expected) => {
  expect(hyphenateName(name)).toBe(expected);
});

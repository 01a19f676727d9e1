import { applyAdjustments, applyColors, includeParts, insertExtraParts } from './parts';
import { getByClassName, parseElement, serializeChildren } from './svgDocument';

it('colours a shape by its fill and a group by its current colour', () => {
  const root = parseElement('<svg><path class="crown"/><g class="bill"/></svg>');

  applyColors(root, { crown: '#111111', bill: '#222222' });

  expect(serializeChildren(root)).toBe(
    '<path class="crown" fill="#111111"/><g class="bill" color="#222222"/>',
  );
});

it('rejects an unknown class name', () => {
  const root = parseElement('<svg><path class="crown"/></svg>');

  expect(() => applyColors(root, { crwon: '#111111' })).toThrow('No element has className=crwon');
});

it('rotates and scales a part around its pivot', () => {
  const root = parseElement('<svg><g class="tail" data-pivot="10 20"/></svg>');

  applyAdjustments(root, { tail: { rotate: 30, scale: [2, 1] } });

  expect(serializeChildren(root)).toContain(
    'transform="translate(10 20) rotate(30) scale(2,1) translate(-10 -20)"',
  );
});

it("includes the adjustment's part instead of the template's", () => {
  const root = parseElement('<svg><g class="slot" data-include="eye"/></svg>');

  includeParts(root, { slot: { include: 'bill-cone' } });

  expect(getByClassName(root, 'upperMandible')).toHaveLength(1);
});

it('inserts an extra part behind the named element', () => {
  const root = parseElement('<svg><g class="body"/></svg>');

  insertExtraParts(root, [{ name: 'crest', include: 'crest-pointed', behind: 'body' }]);

  expect(serializeChildren(root)).toBe('<g class="crest" data-include="crest-pointed"/><g class="body"/>');
});

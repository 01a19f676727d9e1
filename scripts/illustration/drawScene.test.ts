import { fitBounds } from './drawScene';

it('fits a wide source to the width of the target and centres it vertically', () => {
  const source = { x: 10, y: 0, width: 200, height: 100 };

  expect(fitBounds(source, { x: 100, y: 0, width: 400, height: 400 })).toEqual({ scale: 2, x: 80, y: 100 });
});

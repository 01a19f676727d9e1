import { calculateImageCrop } from './imageCrop';

it('crops a landscape image to the square around its focus', () => {
  expect(calculateImageCrop({ imageAspectRatio: 2, focusX: 0.375, focusY: 0.5 }, 1)).toEqual({
    width: 100,
    height: 100,
    left: 25,
    top: 50,
  });
});

it('leaves margins beside a portrait image in a wide frame', () => {
  expect(calculateImageCrop({ imageAspectRatio: 0.5, focusX: 0.5, focusY: 0.1 }, 2)).toEqual({
    width: 50,
    height: 100,
    left: 50,
    top: 0,
  });
});

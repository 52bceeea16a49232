import { layOutCaptions } from './captionLayout';

const SIZE = { width: 390, height: 600 };

function listSides(...points: { x: number; y: number }[]) {
  const requests = points.map((point, index) => ({ id: `${index}`, text: 'Example Star', point }));
  const sides = layOutCaptions(requests, SIZE);
  return requests.map(({ id }) => sides.get(id));
}

test('a caption at the right edge goes to the left', () => {
  expect(listSides({ x: 370, y: 300 })).toEqual(['left']);
});

test('a caption does not cover another marker', () => {
  expect(listSides({ x: 150, y: 300 }, { x: 200, y: 300 })).toEqual(['left', 'right']);
});

test('the last of three markers on one spot has no caption', () => {
  const point = { x: 200, y: 300 };

  expect(listSides(point, point, point)).toEqual(['right', 'left', undefined]);
});

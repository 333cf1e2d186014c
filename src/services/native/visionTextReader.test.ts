import {recognizeText} from '../../../modules/vision-text-recognition';
import {visionTextReader} from './visionTextReader';

jest.mock('../../../modules/vision-text-recognition', () => ({
  recognizeText: jest.fn(),
}));

const BOUNDING_BOX = {x: 0.1, y: 0.7, width: 0.25, height: 0.05};

function readObservations(observations) {
  recognizeText.mockResolvedValue({
    imageWidth: 1_000,
    imageHeight: 2_000,
    observations,
  });
  return visionTextReader.read('file:///a.jpg');
}

it('converts bottom-left fractions to top-left pixels', async () => {
  const {lines} = await readObservations([{text: '合計', ...BOUNDING_BOX}]);

  expect(lines).toEqual([
    {text: '合計', frame: {left: 100, top: 500, width: 250, height: 100}},
  ]);
});

it('joins the lines into the text', async () => {
  const {text} = await readObservations([
    {text: '合計', ...BOUNDING_BOX},
    {text: '¥1,580', ...BOUNDING_BOX},
  ]);

  expect(text).toBe('合計\n¥1,580');
});

it('returns nothing for an image without text', async () => {
  expect(await readObservations([])).toEqual({text: '', lines: []});
});

it('rejects when recognition fails', async () => {
  recognizeText.mockRejectedValue(
    new Error('imageUrl must be a decodable image file'),
  );

  await expect(visionTextReader.read('file:///a.txt')).rejects.toThrow(
    'decodable',
  );
});

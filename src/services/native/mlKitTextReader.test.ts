import TextRecognition from '@react-native-ml-kit/text-recognition';

import {mlKitTextReader} from './mlKitTextReader';

const recognize = jest.spyOn(TextRecognition, 'recognize');

it('uses the Japanese model', async () => {
  recognize.mockResolvedValue({text: '', blocks: []});

  await mlKitTextReader.read('file:///a.jpg');

  expect(recognize).toHaveBeenCalledWith('file:///a.jpg', 'Japanese');
});

it('returns the lines of all blocks, with or without a frame', async () => {
  const frame = {left: 10, top: 200, width: 80, height: 30};
  recognize.mockResolvedValue({
    text: '合計\n¥1,580',
    blocks: [
      {lines: [{text: '合計', frame, elements: []}]},
      {lines: [{text: '¥1,580', elements: []}]},
    ],
  });

  expect(await mlKitTextReader.read('file:///a.jpg')).toEqual({
    text: '合計\n¥1,580',
    lines: [{text: '合計', frame}, {text: '¥1,580'}],
  });
});

it('rejects when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(mlKitTextReader.read('file:///a.jpg')).rejects.toThrow(
    'Text recognition failed',
  );
});

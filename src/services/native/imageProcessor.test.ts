import {ImageManipulator} from 'expo-image-manipulator';

import {moveOrDelete} from './fileSystem';
import {imageProcessor} from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('./fileSystem', () => ({moveOrDelete: jest.fn()}));

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({uri: 'file:///cache/result.jpg'})),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image};
}

it('limits the width of a large photo', async () => {
  const {context} = mockSourceImage(3_024, 4_032);

  await imageProcessor.normalizeImage('/source.heic', '/target.jpg');

  expect(context.resize).toHaveBeenCalledWith({width: 1_600});
});

it('keeps the size of a long, narrow receipt', async () => {
  const {context} = mockSourceImage(800, 6_000);

  await imageProcessor.normalizeImage('/source.png', '/target.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

it('moves a re-encoded JPEG to the target path', async () => {
  const {image} = mockSourceImage(800, 600);

  await imageProcessor.normalizeImage('/source.png', '/receipt.jpg');

  expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
  expect(moveOrDelete).toHaveBeenCalledWith(
    '/cache/result.jpg',
    '/receipt.jpg',
  );
});

it('rejects a file that cannot be decoded', async () => {
  const {context} = mockSourceImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(
    imageProcessor.normalizeImage('/a.txt', '/target.jpg'),
  ).rejects.toThrow('Could not load the image');
});

it('releases native memory when saving fails', async () => {
  const {context, image} = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    imageProcessor.normalizeImage('/a.png', '/target.jpg'),
  ).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

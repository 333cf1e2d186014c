import {listNativeClassNames, listUsedClassNames} from './classNames';

it.each([
  ['<View role="list" className="flex-1 px-5" />', ['flex-1', 'px-5']],
  ['<View className={`gap-2 ${extra} grow`} />', ['gap-2', 'grow']],
  ["const FILL_CLASSES = {red: 'bg-red-fill'};", ['bg-red-fill']],
])('finds the classes in %s', (sourceText, expected) => {
  expect(listUsedClassNames(sourceText)).toEqual(expected);
});

it('ignores a string in a condition', () => {
  const sourceText = "const sizeClass = size === 'large' ? 'h-12' : 'h-8';";

  expect(listUsedClassNames(sourceText)).toEqual(['h-12', 'h-8']);
});

it('ignores a quoted key', () => {
  const sourceText = "const COLOR_CLASSES = {'on-primary': 'text-on-primary'};";

  expect(listUsedClassNames(sourceText)).toEqual(['text-on-primary']);
});

it('omits a class that only a browser supports', () => {
  const css = '.grid {display: grid} .grow {flex-grow: 1}';

  expect(listNativeClassNames(css)).toEqual(['grow']);
});

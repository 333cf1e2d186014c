import {findLinkingProblems} from './autolinking';

const ML_KIT = '@react-native-ml-kit/text-recognition';
const VISION = 'vision-text-recognition';

it('accepts iOS with Vision instead of ML Kit', () => {
  expect(findLinkingProblems('ios', [ML_KIT], [VISION])).toEqual([]);
});

it('reports ML Kit on iOS', () => {
  expect(findLinkingProblems('ios', [ML_KIT], [ML_KIT, VISION])).toEqual([
    `ios must not link ${ML_KIT}`,
  ]);
});

it('reports iOS without the Vision module', () => {
  expect(findLinkingProblems('ios', [], [])).toEqual([
    `ios does not link ${VISION}`,
  ]);
});

it('reports a native dependency that is not linked', () => {
  expect(findLinkingProblems('android', [ML_KIT], [])).toEqual([
    `android does not link ${ML_KIT}`,
  ]);
});

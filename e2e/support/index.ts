export {expect} from '@playwright/test';

export {expectNoAxeViolations} from './accessibility';
export {openApp, reloadApp} from './app';
export {test} from './fixtures';
export {answerSystemDialog, chooseFiles, pickDate} from './standIns';

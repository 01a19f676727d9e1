import { BROWSE_SCENES } from './browseScenes';
import { QUIZ_SCENES } from './quizScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { TRAINER_SCENES } from './trainerScenes';

/** Every screen and state of the app. The screenshots and the accessibility tests both go through it. */
export const SCENES = Object.entries({
  ...BROWSE_SCENES,
  ...QUIZ_SCENES,
  ...TRAINER_SCENES,
  ...SETTINGS_SCENES,
});

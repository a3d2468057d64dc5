import { COURSE_SCENES } from './course-scenes';
import { SIMULATOR_SCENES } from './simulator-scenes';
import { STORAGE_SCENES } from './storage-scenes';

export { listScenes, visitScenes } from './scene';

/** Every screen and state of the app. The steps assume a phone's layout. */
export const SCENE_GROUPS = [...SIMULATOR_SCENES, ...COURSE_SCENES, ...STORAGE_SCENES];

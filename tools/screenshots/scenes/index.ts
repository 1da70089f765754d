export { HOME_SCENES } from './home';
export { LAUNCH_SCENES } from './launch';
export { SESSION_SCENES } from './session';

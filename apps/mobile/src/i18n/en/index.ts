export { common } from './common';
export { home } from './home';
export { launch } from './launch';
export { rest } from './rest';
export { session } from './session';
export { summary } from './summary';
export { training } from './training';

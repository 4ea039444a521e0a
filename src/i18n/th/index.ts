export { auth } from './auth';
export { catalog } from './catalog';
export { common } from './common';
export { errors } from './errors';
export { favorites } from './favorites';
export { likes } from './likes';
export { profile } from './profile';
export { share } from './share';

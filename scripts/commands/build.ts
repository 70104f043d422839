export { buildEverything as default } from '../support/builds';

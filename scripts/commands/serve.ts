import { buildEverything } from '../support/builds';
import { becomeProgram } from '../support/run';

export default function serve(): void {
  buildEverything();
  becomeProgram('main');
}

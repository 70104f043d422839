import { buildEverything } from '../support/builds';
import { becomeProgram } from '../support/run';

export default function start(): void {
  buildEverything();
  becomeProgram('demo');
}

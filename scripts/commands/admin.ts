import { buildServer } from '../support/builds';
import { becomeProgram } from '../support/run';

export default function admin(): void {
  buildServer();
  becomeProgram('admin');
}

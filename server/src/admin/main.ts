import { operatorProgram } from './program';
import { reportFailure } from './report-failure';

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') reportFailure(error);
});

operatorProgram().parseAsync().catch(reportFailure);

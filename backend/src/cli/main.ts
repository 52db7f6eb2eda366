import { plainMessage } from './plain-message';
import { buildProgram } from './program';

// Whatever this process creates is for its own user only.
process.umask(0o077);

try {
  await buildProgram().parseAsync();
} catch (error) {
  console.error(`error: ${plainMessage(error)}`);
  process.exitCode = 1;
}

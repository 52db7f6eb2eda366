import { plainMessage } from './plain-message';
import { buildProgram } from './program';

try {
  await buildProgram().parseAsync();
} catch (error) {
  console.error(`error: ${plainMessage(error)}`);
  process.exitCode = 1;
}

import { plainMessage } from './plain-message';
import { program } from './program';

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${plainMessage(error)}`);
  process.exitCode = 1;
}

/** Serves the seeded API for the browser tests, from the development database. */
import { runServerProgram } from './lib/server-commands';

runServerProgram('dinavani', ['migrate', '--create-database']);
runServerProgram('dinavani', ['seed']);
runServerProgram('dinavani', ['serve', '--host', '127.0.0.1', '--port', '8000']);

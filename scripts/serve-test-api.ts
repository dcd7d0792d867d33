/** Serves the seeded API for the browser tests, from a database of their own. */
import { getServerEnvironment, runServerProgram } from './lib/server-commands';

// The database name ends where the query begins.
process.env.DATABASE_URL = getServerEnvironment().DATABASE_URL?.replace(/\?|$/, '_browser_test$&');

runServerProgram('dinavani', ['migrate', '--create-database']);
runServerProgram('dinavani', ['seed']);
runServerProgram('dinavani', ['serve', '--host', '127.0.0.1', '--port', '8000']);

import { exitOnStartupError } from '../../server/src/startup-error';
import { executeAdministrationStatement } from './test-database';

// Runs before the tests, so an unusable DATABASE_URL gives one message instead of one per test file.
await executeAdministrationStatement('select 1').catch(exitOnStartupError);

import {runCleanupTasks} from './cleanup';

afterEach(runCleanupTasks);

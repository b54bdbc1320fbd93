import {PageConnection} from 'services/pages/PageConnection';
import {createLazyLoader} from 'utils/createLazyLoader';
import {BreakpointService} from './BreakpointService';
import {DebugMarks} from './DebugMarks';
import {RunRecords} from './RunRecords';

/** Returns the entries of `services` for running and debugging. */
export function createRunServices(services) {
  const breakpoints = new BreakpointService(services);
  return {
    breakpoints,
    debugMarks: new DebugMarks({...services, breakpoints}),
    runRecords: new RunRecords(services.database),
    runnerPage: new PageConnection(),
    loadRunner: createLazyLoader(async () => {
      const {Runner} = await import('./Runner');
      return new Runner(services);
    }),
  };
}

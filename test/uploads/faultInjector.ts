import { createHash } from 'node:crypto';
import { NetworkError } from '@drawerful/app/src/api/errors';
import { buildApiError } from '../helpers/uploadQueue';

const FAULT_PROBABILITY = 0.1;

const ERROR_BUILDERS = {
  restart: () => new Error('The process was terminated'),
  lostRequest: () => new NetworkError(),
  lostResponse: () => new NetworkError(),
  status401: () => buildApiError('unauthenticated'),
  status500: () => buildApiError('internal_error'),
  fullDisk: () => new Error('database or disk is full'),
};

type Fault = keyof typeof ERROR_BUILDERS;
export const FAULTS = Object.keys(ERROR_BUILDERS);

/** Creates a source of faults whose sequence depends only on `seed`. */
export function createFaultInjector(seed: number) {
  const injectedFaults: Fault[] = [];
  let stepCount = 0;
  let isTerminated = false;

  /** Rejects with one of `faults` at `FAULT_PROBABILITY`, and always once terminated. */
  async function injectFault(faults: Fault[]) {
    if (isTerminated) throw ERROR_BUILDERS.restart();
    stepCount += 1;
    const [probabilityByte, choiceByte] = createHash('sha256')
      .update(`${seed} ${stepCount}`)
      .digest();
    if (probabilityByte / 256 >= FAULT_PROBABILITY) return;

    const fault = faults[choiceByte % faults.length];
    injectedFaults.push(fault);
    isTerminated = fault === 'restart';
    throw ERROR_BUILDERS[fault]();
  }

  /** Wraps `request` so that it can fail before or after the server has handled it. */
  function wrapRequest(request) {
    return async (input) => {
      await injectFault(['restart', 'lostRequest', 'status401', 'status500']);
      const response = await request(input);
      await injectFault(['restart', 'lostResponse', 'status500']);
      return response;
    };
  }

  return {
    injectedFaults,
    injectFault,
    wrapRequest,
    isTerminated: () => isTerminated,
    startProcess() {
      isTerminated = false;
    },
  };
}

import mapValues from 'lodash/mapValues';

const waitForever = () => new Promise(() => {});

/**
 * Disrupts the operation at `faultIndex`, counted across every adapter passed to `wrapAdapter`.
 * In 'fail' mode that operation rejects. In 'stop' mode neither it nor any later one returns, as if the process died.
 */
export function createFaultInjector({ mode, faultIndex } = {}) {
    const operationNames = [];
    let reportStop;
    const stopPromise = new Promise((resolve) => {
        reportStop = resolve;
    });

    function wrapAdapter(adapter, interruptedOperations = {}) {
        return mapValues(adapter, (runOperation, name) => async (...parameters) => {
            const index = operationNames.length;
            operationNames.push(name);
            if (index === faultIndex) {
                interruptedOperations[name]?.(...parameters);
            }
            if (mode === 'fail' && index === faultIndex) {
                throw new Error(`Injected failure of ${name}: disk I/O error`);
            }
            if (mode === 'stop' && index >= faultIndex) {
                reportStop();
                return waitForever();
            }
            return runOperation(...parameters);
        });
    }

    return {
        operationNames,
        wrapAdapter,
        waitUntilStopped: () => stopPromise,
        getOperationCount: () => operationNames.length,
    };
}

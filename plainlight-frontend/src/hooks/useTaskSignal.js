import { useCallback, useEffect, useRef } from 'react';

/** `startTask()` returns the signal of a new task. `abortTask()`, the next start and the unmount each abort it. */
export function useTaskSignal() {
    const controllerRef = useRef(null);
    const abortTask = useCallback(() => controllerRef.current?.abort(), []);
    useEffect(() => abortTask, [abortTask]);

    function startTask() {
        abortTask();
        controllerRef.current = new AbortController();
        return controllerRef.current.signal;
    }

    return { startTask, abortTask };
}

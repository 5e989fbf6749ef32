import { useEffect, useRef, useState } from 'react';
import { yieldToEventLoop } from '../../utilities/abort';
import { useNotice } from '../../utilities/useNotice';
import { getUserMessage } from '../../utilities/UserError';

/**
 * Returns `{isRunning, runTask}`. `runTask(analyze, onResult)` shows a failure as a notice, and drops a result that
 * arrives after the component unmounted, when the store may hold another photo's stack.
 */
export function useAnalysisTask() {
    const showNotice = useNotice();
    const [isRunning, setIsRunning] = useState(false);
    const controllerRef = useRef(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    async function runTask(analyze, onResult) {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setIsRunning(true);
        try {
            await yieldToEventLoop(signal);
            const result = await analyze();
            if (!signal.aborted) {
                onResult(result);
            }
        } catch (error) {
            if (!signal.aborted) {
                showNotice(getUserMessage(error));
            }
        }
        setIsRunning(false);
    }

    return { isRunning, runTask };
}

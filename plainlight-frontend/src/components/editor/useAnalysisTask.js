import { useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useTaskSignal } from '../../hooks/useTaskSignal';
import { yieldToEventLoop } from '../../utilities/abort';
import { getUserMessage } from '../../utilities/UserError';

/**
 * Returns `{isRunning, runTask}`. `runTask(analyzePhoto, onResult)` shows a failure as a notice, and drops a result
 * that arrives after the component unmounted, when the store may hold another photo's stack.
 */
export function useAnalysisTask() {
    const showNotice = useNotice();
    const [isRunning, setIsRunning] = useState(false);
    const { startTask } = useTaskSignal();

    async function runTask(analyzePhoto, onResult) {
        const signal = startTask();
        setIsRunning(true);
        try {
            await yieldToEventLoop(signal);
            const result = await analyzePhoto();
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

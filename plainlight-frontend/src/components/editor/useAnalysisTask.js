import { useEffect, useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useTaskSignal } from '../../hooks/useTaskSignal';
import { yieldToEventLoop } from '../../utilities/abort';
import { getUserMessage } from '../../utilities/UserError';
import { useEditor } from './useEditor';

/**
 * Returns `{isRunning, runTask}`. `runTask(analyzePhoto(signal), onResult)` shows a failure as a notice, and drops a
 * result that arrives after the component unmounted or the Editor changed its source.
 */
export function useAnalysisTask() {
    const showNotice = useNotice();
    const [isRunning, setIsRunning] = useState(false);
    const { startTask, abortTask } = useTaskSignal();
    const { source } = useEditor();
    useEffect(() => abortTask, [abortTask, source]);

    async function runTask(analyzePhoto, onResult) {
        const signal = startTask();
        setIsRunning(true);
        try {
            await yieldToEventLoop(signal);
            const result = await analyzePhoto(signal);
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

import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTaskSignal } from '../../../hooks/useTaskSignal';
import { selectSession } from '../../../store/sessionSlice';
import { fitSuggestion, prepareSuggestedMasks, requestSuggestion } from '../../../store/suggestionThunks';
import { useEditor } from '../useEditor';

const IDLE = { status: 'idle' };
const WHOLE_PLAN = { excludedKeys: [], strength: 100 };

/**
 * Runs one request at a time. `suggestion.status` is 'idle', 'pending' (with `progress` during an imitation's fit),
 * 'failed' (with `error`) or 'done' (with the user's `selection`). `suggestion.request` is what was asked about
 * `suggestion.edit`, and `suggestion.aiRequest` is the answer, once there is one.
 */
export function useSuggestion() {
    const dispatch = useDispatch();
    const { photo, source, edit } = useEditor();
    const userId = useSelector(selectSession)?.userId;
    const [lastSuggestion, setSuggestion] = useState(IDLE);
    const { startTask, abortTask } = useTaskSignal();
    // A session can expire while its answer is on screen.
    const isOfOtherAccount = lastSuggestion.aiRequest && lastSuggestion.aiRequest.userId !== userId;
    const suggestion = isOfOtherAccount ? IDLE : lastSuggestion;

    /** Does what is left to do: sends `request` unless it has its `aiRequest`, then fits that unless it is done. */
    async function runSuggestion({ request, aiRequest: earlierAnswer }) {
        const signal = startTask();
        let aiRequest = earlierAnswer;

        function updateSuggestion(state) {
            if (!signal.aborted) {
                setSuggestion({ request, edit, aiRequest, ...state });
            }
        }

        const onProgress = (progress) => updateSuggestion({ status: 'pending', progress });
        try {
            if (!aiRequest) {
                updateSuggestion({ status: 'pending' });
                aiRequest = await dispatch(requestSuggestion({ ...request, photoId: photo.id, source, edit, signal }));
            }
            if (aiRequest.status === 'pending') {
                onProgress(0);
                aiRequest = await dispatch(fitSuggestion(aiRequest, { source, edit, signal, onProgress }));
            }
            if (aiRequest.masks.length > 0) {
                updateSuggestion({ status: 'pending' });
                aiRequest = await dispatch(prepareSuggestedMasks(aiRequest, { source, edit, signal }));
            }
            updateSuggestion({ status: 'done', selection: WHOLE_PLAN });
        } catch (error) {
            updateSuggestion({ status: 'failed', error });
        }
    }

    function clearSuggestion() {
        abortTask();
        setSuggestion(IDLE);
    }

    const resendUnauthorizedRequest = useEffectEvent(() => {
        if (suggestion.error?.code === 'unauthorized') {
            runSuggestion(suggestion);
        }
    });
    useEffect(() => {
        if (userId) {
            resendUnauthorizedRequest();
        }
    }, [userId]);

    return {
        suggestion,
        clearSuggestion,
        sendRequest: (request) => runSuggestion({ request }),
        retryRequest: () => runSuggestion(suggestion),
        reopenRequest: (aiRequest) => runSuggestion({ aiRequest }),
        changeSelection: (selection) => setSuggestion((current) => ({ ...current, selection })),
    };
}

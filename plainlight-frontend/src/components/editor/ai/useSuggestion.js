import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTaskSignal } from '../../../hooks/useTaskSignal';
import { selectSession } from '../../../store/sessionSlice';
import { suggestPlan } from '../../../store/suggestPlan';
import { useEditor } from '../useEditor';

const IDLE = { status: 'idle' };

/**
 * Runs one request at a time. `suggestion.status` is 'idle', 'pending' (with `progress` during an imitation's fit),
 * 'failed' (with `error`) or 'done' (with `plan` and `rationale`); `suggestion.request` is what was sent.
 */
export function useSuggestion() {
    const dispatch = useDispatch();
    const { photo, source, edit } = useEditor();
    const isSignedIn = useSelector(selectSession) !== null;
    const [suggestion, setSuggestion] = useState(IDLE);
    const { startTask, abortTask } = useTaskSignal();

    async function sendRequest(request) {
        const signal = startTask();

        function updateSuggestion(state) {
            if (!signal.aborted) {
                setSuggestion({ request, ...state });
            }
        }

        updateSuggestion({ status: 'pending' });
        try {
            const onProgress = (progress) => updateSuggestion({ status: 'pending', progress });
            const result = await dispatch(
                suggestPlan({ ...request, photoId: photo.id, source, edit, signal, onProgress }),
            );
            updateSuggestion({ status: 'done', ...result });
        } catch (error) {
            updateSuggestion({ status: 'failed', error });
        }
    }

    function clearSuggestion() {
        abortTask();
        setSuggestion(IDLE);
    }

    function reopenRequest({ kind, prompt, plan, rationale }) {
        setSuggestion({ status: 'done', request: { kind, prompt }, plan, rationale });
    }

    const resendUnauthorizedRequest = useEffectEvent(() => {
        if (suggestion.error?.code === 'unauthorized') {
            sendRequest(suggestion.request);
        }
    });
    useEffect(() => {
        if (isSignedIn) {
            resendUnauthorizedRequest();
        }
    }, [isSignedIn]);

    return { suggestion, sendRequest, clearSuggestion, reopenRequest };
}

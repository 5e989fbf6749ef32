import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { selectSession } from '../../../store/sessionSlice';
import { getUserMessage } from '../../../utilities/UserError';

/** Returns `pickReference()`. The picked file is kept for a retry until the next pick or the unmount. */
function useReferencePicker(onPick) {
    const { photoPicker, externalFiles } = useServices();
    const showNotice = useNotice();
    const [referenceUri, setReferenceUri] = useState(null);

    useEffect(() => {
        return () => {
            if (referenceUri) {
                // The picker's copy is in the cache directory, so the system may have deleted it already.
                externalFiles.release(referenceUri).catch(noop);
            }
        };
    }, [externalFiles, referenceUri]);

    return useSingleFlight(async () => {
        try {
            const [pickedFile] = await photoPicker.pickPhotos({ multiple: false });
            if (pickedFile) {
                setReferenceUri(pickedFile.uri);
                onPick(pickedFile);
            }
        } catch (error) {
            showNotice(getUserMessage(error, "Couldn't open your photos. Please try again."));
        }
    });
}

/** The request that the user is composing. It takes the result of `useSuggestion`. */
export function useRequestForm({ suggestion, sendRequest, clearSuggestion }) {
    const navigation = useNavigation();
    const isSignedIn = useSelector(selectSession) !== null;
    const [kind, setKind] = useState('describe');
    const [prompt, setPrompt] = useState('');

    function submitRequest(request) {
        Keyboard.dismiss();
        // While signed out this fails as unauthorized, and `useSuggestion` resends it after the sign-in.
        sendRequest(request);
        if (!isSignedIn) {
            navigation.navigate('SignIn');
        }
    }

    const pickReference = useReferencePicker((referenceFile) => submitRequest({ kind: 'imitate', referenceFile }));

    // A retry repeats the failed request, so that request is dropped once the user composes another.
    function clearFailure() {
        if (suggestion.status === 'failed') {
            clearSuggestion();
        }
    }

    function changeKind(newKind) {
        setKind(newKind);
        clearFailure();
    }

    function changePrompt(newPrompt) {
        setPrompt(newPrompt);
        clearFailure();
    }

    function sendPrompt() {
        submitRequest({ kind: 'describe', prompt: prompt.trim() });
    }

    return { kind, prompt, changeKind, changePrompt, sendPrompt, pickReference };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSession } from '../../../store/sessionSlice';
import { useReferencePicker } from './useReferencePicker';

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

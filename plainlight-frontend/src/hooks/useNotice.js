import { createContext, useContext } from 'react';

export const NOTICE_DURATION_MS = 3500;
export const ACTION_NOTICE_DURATION_MS = 7000;

export const NoticeContext = createContext(null);

/**
 * Returns `showNotice(message, action?)`, which shows a snackbar; a null `message` hides it. `action` is `{label,
 * onPress}`.
 */
export function useNotice() {
    return useContext(NoticeContext);
}

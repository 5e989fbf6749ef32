import { createContext, useContext } from 'react';

export const NoticeContext = createContext(null);

/**
 * Returns `showNotice(message, action?)`, which shows a snackbar; a null `message` hides it. `action` is `{label,
 * onPress}`.
 */
export function useNotice() {
    return useContext(NoticeContext);
}

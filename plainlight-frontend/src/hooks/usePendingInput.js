import { createContext, useContext, useImperativeHandle } from 'react';

/** A ref to the function that commits what is being typed, or to null. */
export const PendingInputContext = createContext(null);

/** Lets the screen call `commitInput` before it saves, because on a phone a tap on a button does not blur a field. */
export function usePendingInput(commitInput) {
    useImperativeHandle(useContext(PendingInputContext), () => commitInput);
}

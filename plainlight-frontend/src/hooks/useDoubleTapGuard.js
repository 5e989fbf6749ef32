import noop from 'lodash/noop';
import { createContext, useContext, useLayoutEffect } from 'react';

export const DoubleTapGuardContext = createContext(noop);

/**
 * For a component that changes which control is under the finger. The second tap of a double tap is ignored when
 * the component mounts or unmounts, or when `layoutKey` changes.
 */
export function useDoubleTapGuard(layoutKey) {
    const blockSecondTap = useContext(DoubleTapGuardContext);
    useLayoutEffect(() => {
        blockSecondTap();
        return blockSecondTap;
    }, [blockSecondTap, layoutKey]);
}

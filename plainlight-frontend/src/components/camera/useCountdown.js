import { useEffect, useEffectEvent, useState } from 'react';

/** The self-timer. `secondsLeft` is 0 while it is idle, and it is cancelled when `isEnabled` turns false. */
export function useCountdown(onFinish, isEnabled) {
    const [secondsLeft, setSecondsLeft] = useState(0);
    if (!isEnabled && secondsLeft > 0) {
        setSecondsLeft(0);
    }

    const handleTick = useEffectEvent(() => {
        setSecondsLeft(secondsLeft - 1);
        if (secondsLeft === 1) {
            onFinish();
        }
    });

    useEffect(() => {
        if (secondsLeft === 0) {
            return undefined;
        }
        const timeoutId = setTimeout(() => handleTick(), 1000);
        return () => clearTimeout(timeoutId);
    }, [secondsLeft]);

    return { secondsLeft, startCountdown: setSecondsLeft, cancelCountdown: () => setSecondsLeft(0) };
}

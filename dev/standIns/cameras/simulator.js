const listeners = new Set();

let state = {
    /** How far the phone is turned to the right, in widths of the 1× frame. */
    pan: 0,
    /** Clockwise from portrait. */
    rollDeg: 0,
    hasUltraHdr: false,
    failsToStart: false,
    /** The reason that a preview reports for an interruption, such as 'in-use'. */
    interruption: null,
    /** Overrides of the capabilities that the simulated camera reports. */
    capabilities: {},
};

/** The simulated phone, shared by its camera and motion sensor. Tests reach it as `devServices.cameras.simulator`. */
export const simulator = {
    getState: () => state,

    setState(changes) {
        state = { ...state, ...changes };
        listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};

import { simulator } from './cameras/simulator';

const GRAVITY = 9.81;
const UPDATE_INTERVAL_MS = 100;

function getGravity() {
    const roll = (simulator.getState().rollDeg * Math.PI) / 180;
    return { x: GRAVITY * Math.sin(roll), y: -GRAVITY * Math.cos(roll), z: 0 };
}

export const motionSensor = {
    subscribe(onGravity) {
        const intervalId = setInterval(() => onGravity(getGravity()), UPDATE_INTERVAL_MS);
        return () => clearInterval(intervalId);
    },
};

import { simulator } from './cameras/simulator';

const GRAVITY = 9.81;
const UPDATE_INTERVAL_MS = 100;

function getGravity() {
    const { rollDeg, isFlat } = simulator.getState();
    const roll = (rollDeg * Math.PI) / 180;
    return isFlat ? { x: 0, y: 0, z: -GRAVITY } : { x: GRAVITY * Math.sin(roll), y: -GRAVITY * Math.cos(roll), z: 0 };
}

export const motionSensor = {
    subscriberCount: 0,

    subscribe(onGravity) {
        const intervalId = setInterval(() => onGravity(getGravity()), UPDATE_INTERVAL_MS);
        motionSensor.subscriberCount += 1;
        return () => {
            clearInterval(intervalId);
            motionSensor.subscriberCount -= 1;
        };
    },
};

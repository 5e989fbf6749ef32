import { DeviceMotion } from 'expo-sensors';

const UPDATE_INTERVAL_MS = 33;

export const motionSensor = {
    /** Calls `onGravity({x, y, z})` in m/s², where y is -9.8 for an upright phone. Returns `unsubscribe`. */
    subscribe(onGravity) {
        DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
        // Unlike Accelerometer, this field has the same signs on iOS and Android. Android's first events can omit it.
        const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity: sample }) => {
            if (sample) {
                onGravity({ x: sample.x, y: sample.y, z: sample.z });
            }
        });
        return () => subscription.remove();
    },
};

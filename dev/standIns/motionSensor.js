export const motionSensor = {};

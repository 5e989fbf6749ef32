// Scales the difference between a pixel and the similar pixels around it, mostly in the midtones.
export const clarity = {
    name: 'clarity',
    isActive: ({ isAdjusted }) => isAdjusted('clarity'),
    body: `
        float gain = scaleBySign(amounts.clarity, 0.8, 1.2);
        color = addDetail(color, -gain * getGridOffset(rightGridTexel, gridPoint));`,
};

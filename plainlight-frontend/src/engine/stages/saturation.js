export const saturation = {
    name: 'saturation',
    isActive: ({ isAdjusted }) => isAdjusted('saturation'),
    body: 'color = changeChroma(color, amounts.saturation);',
};

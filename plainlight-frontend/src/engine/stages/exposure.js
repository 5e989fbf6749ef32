export const exposure = {
    name: 'exposure',
    isActive: ({ params }) => params.exposure !== 0,
    getInputs: ({ params }) => ({ exposureStops: params.exposure }),
    declarations: 'uniform float exposureStops;',
    variables: 'float gainStops = 0;',
    body: 'gainStops = exposureStops;',
};

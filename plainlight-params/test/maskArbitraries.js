import * as fc from 'fast-check';
import { MASK_MODES, MASK_PARAM_PATHS } from '../index.js';

const percent = fc.integer({ min: 0, max: 100 });
const fraction = percent.map((value) => value / 100);
const radius = fc.integer({ min: 1, max: 50 }).map((value) => value / 100);

function createRecord(fields) {
    return fc.record(fields, { noNullPrototype: true });
}

const point = createRecord({ x: fraction, y: fraction });
const points = fc.array(point, { maxLength: 3 });
const stroke = createRecord({ points, radius, feather: percent, erase: fc.boolean() });

const FIELDS_BY_TYPE = {
    sky: {},
    area: { points, tolerance: percent },
    brush: { strokes: fc.array(stroke, { maxLength: 3 }) },
    linear: { from: point, to: point },
    radial: { center: point, radiusX: radius, radiusY: radius, angleDeg: percent, feather: percent },
    luminance: { min: percent, max: percent, feather: percent },
    color: { points, tolerance: percent },
};

const component = fc.oneof(
    ...Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
        createRecord({
            type: fc.constant(type),
            mode: fc.constantFrom(...Object.keys(MASK_MODES)),
            invert: fc.boolean(),
            ...fields,
        }),
    ),
);

const mask = createRecord({
    id: fc.integer({ min: 1, max: 6 }),
    name: fc.constantFrom('Sky', 'Face', 'Foreground'),
    hidden: fc.boolean(),
    invert: fc.boolean(),
    params: fc.dictionary(fc.constantFrom(...MASK_PARAM_PATHS), fc.integer({ min: -5, max: 5 }), {
        noNullPrototype: true,
    }),
    components: fc.array(component, { minLength: 1, maxLength: 2 }),
});

export const masksArbitrary = fc.uniqueArray(mask, { selector: ({ id }) => id, maxLength: 4 });

import { createEditStack, pushStep } from '../../../edits/editStack';
import { describeStep } from './describeStep';

test.each([
    ['a slider', { params: { exposure: 0.5 } }, { kind: 'manual' }, { title: 'Exposure', detail: '+0.50' }],
    [
        'a curve',
        {
            params: {
                curves: {
                    r: [
                        [0, 9],
                        [255, 255],
                    ],
                },
            },
        },
        { kind: 'manual' },
        { title: 'Red curve', detail: '2 points' },
    ],
    [
        'a tool with a note',
        { params: { tint: 4 } },
        { kind: 'manual', note: 'White balance' },
        { title: 'White balance', detail: '' },
    ],
    [
        'several sliders',
        { params: { contrast: 5, tint: 4 } },
        { kind: 'manual' },
        { title: 'Light, Color', detail: '' },
    ],
    ['a crop', { flipH: true }, { kind: 'crop', note: 'Flip' }, { title: 'Crop', detail: 'Flip' }],
])('describes the step of %s', (_, changes, stepOptions, expected) => {
    const { steps } = pushStep(createEditStack({ id: 'photo' }), changes, stepOptions);
    expect(describeStep(steps[0])).toEqual(expected);
});

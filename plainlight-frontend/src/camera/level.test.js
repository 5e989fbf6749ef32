import { computeLevel, smoothGravity } from './level';

function createGravity(rollDeg, pitchDeg = 0) {
    const [roll, pitch] = [rollDeg, pitchDeg].map((degrees) => (degrees * Math.PI) / 180);
    return { x: Math.sin(roll) * Math.cos(pitch), y: -Math.cos(roll) * Math.cos(pitch), z: -Math.sin(pitch) };
}

test.each([
    [1, 1, true],
    [-1.1, -1.1, false],
    [90.5, 0.5, true],
    [-85, 5, false],
    [179.2, -0.8, true],
])('a roll of %d° is a tilt of %d°, with isLevel %s', (rollDeg, tiltDeg, isLevel) => {
    expect(computeLevel(createGravity(rollDeg))).toMatchObject({ tiltDeg, isLevel });
});

test('pitch does not change the tilt', () => {
    expect(computeLevel(createGravity(4, 50)).tiltDeg).toBe(4);
});

test.each([80, -80])('there is no level at a pitch of %d°', (pitchDeg) => {
    expect(computeLevel(createGravity(0, pitchDeg))).toBeNull();
});

test('smoothing attenuates a single outlier', () => {
    expect(computeLevel(smoothGravity(createGravity(0), createGravity(3))).isLevel).toBe(true);
});

test('smoothing is continuous where the roll wraps at 180°', () => {
    expect(computeLevel(smoothGravity(createGravity(179.5), createGravity(-179.5))).isLevel).toBe(true);
});

async function getPagePoint(locator, { x, y }) {
    const box = await locator.boundingBox();
    return [box.x + x * box.width, box.y + y * box.height];
}

/** Presses at `start` and moves to `end`, both in fractions of `locator`, without releasing. */
export async function startDrag(locator, start, end) {
    const { mouse } = locator.page();
    const endPoint = await getPagePoint(locator, end);
    await mouse.move(...(await getPagePoint(locator, start)));
    await mouse.down();
    await mouse.move(...endPoint, { steps: 4 });
}

export async function dragPointer(locator, start, end) {
    await startDrag(locator, start, end);
    await locator.page().mouse.up();
}

export async function tapPoint(locator, point, tapCount = 1) {
    await locator.page().mouse.click(...(await getPagePoint(locator, point)), { clickCount: tapCount });
}

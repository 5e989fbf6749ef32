import { getEditorLayout, HISTOGRAM_HEIGHT, TAB_BAR_HEIGHT, TOOLBAR_HEIGHT } from './editorTabs';

// An iPhone with a notch and a home bar.
const PORTRAIT = {
    windowSize: { width: 390, height: 844 },
    reservedHeight: 81,
    photoAspect: 2 / 3,
    showHistogram: true,
};

test.each(['light', 'color', 'hsl', 'grading', 'detail', 'effects'])('a portrait covers 45%% on %s', (panelId) => {
    const { hasHistogram, panelStyle } = getEditorLayout(panelId, PORTRAIT);
    const controlsHeight =
        TOOLBAR_HEIGHT + (hasHistogram ? HISTOGRAM_HEIGHT : 0) + panelStyle.maxHeight + TAB_BAR_HEIGHT;
    const photoHeight = 844 - PORTRAIT.reservedHeight - controlsHeight;

    expect((photoHeight ** 2 * PORTRAIT.photoAspect) / (390 * 844)).toBeGreaterThanOrEqual(0.45);
});

test('a landscape photo leaves room for five sliders', () => {
    expect(getEditorLayout('light', { ...PORTRAIT, photoAspect: 3 / 2 }).panelStyle.maxHeight).toBeGreaterThan(5 * 48);
});

test('Light keeps its histogram on the smallest phone', () => {
    const windowSize = { width: 320, height: 568 };

    expect(getEditorLayout('light', { ...PORTRAIT, windowSize }).hasHistogram).toBe(true);
});

import clamp from 'lodash/clamp';
import { PARAM_GROUPS } from 'plainlight-params';

export const TOOLBAR_HEIGHT = 44;
export const TAB_BAR_HEIGHT = 55;
export const HISTOGRAM_HEIGHT = 44;
// At this fraction of the window's height, a 2:3 portrait covers 45% of a 390×844 screen.
const PHOTO_HEIGHT_FRACTION = 0.562;
const MAX_PANEL_HEIGHT_FRACTION = 0.33;
// Three sliders, and three under a row of options.
const SLIDER_PANEL = { minHeight: 148, fitsContent: true, hasHistogram: true };
const OPTIONS_PANEL = { minHeight: 190, fitsContent: true, hasHistogram: true };

/**
 * The Editor's tabs, in order. One that `isPinned` stays in view while the others scroll. Its panel is given at least
 * `minHeight` points. A panel that `fitsContent` may take less, and any other fills what it is given.
 */
export const EDITOR_TABS = {
    presets: { label: 'Presets', icon: 'cards', minHeight: 230, fitsContent: true },
    light: { label: PARAM_GROUPS.light, icon: 'white-balance-sunny', ...SLIDER_PANEL },
    color: { label: PARAM_GROUPS.color, icon: 'thermometer', ...SLIDER_PANEL },
    curves: { label: PARAM_GROUPS.curves, icon: 'chart-bell-curve-cumulative', minHeight: 210, hasHistogram: true },
    hsl: { label: PARAM_GROUPS.hsl, icon: 'palette', ...OPTIONS_PANEL },
    grading: { label: PARAM_GROUPS.grading, icon: 'circle-multiple-outline', ...OPTIONS_PANEL },
    detail: { label: PARAM_GROUPS.detail, icon: 'triangle-outline', ...SLIDER_PANEL },
    effects: { label: PARAM_GROUPS.effects, icon: 'blur-radial', ...SLIDER_PANEL },
    crop: { label: 'Crop', icon: 'crop-rotate', isPinned: true, minHeight: 230, fitsContent: true },
    masks: { label: 'Masks', icon: 'selection-ellipse', isPinned: true, minHeight: 248 },
    ai: { label: 'AI', icon: 'creation', isPinned: true, minHeight: 250 },
};
const HISTORY_PANEL = { minHeight: 210 };

/**
 * Divides the screen for the panel `panelId`, and returns `{hasHistogram, panelStyle}`. The photo comes first: the
 * panel grows, and the histogram shows, only in the height that a photo of `photoAspect` leaves. Light always has the
 * histogram if `showHistogram` is set. `reservedHeight` is that of the safe area's insets and any other bars.
 */
export function getEditorLayout(panelId, { windowSize, reservedHeight, photoAspect, showHistogram }) {
    const panel = EDITOR_TABS[panelId] ?? HISTORY_PANEL;
    const photoHeight = Math.min(windowSize.width / photoAspect, windowSize.height * PHOTO_HEIGHT_FRACTION);
    const freeHeight = windowSize.height - reservedHeight - TOOLBAR_HEIGHT - TAB_BAR_HEIGHT - photoHeight;
    const fitsHistogram = panelId === 'light' || freeHeight >= panel.minHeight + HISTOGRAM_HEIGHT;
    const hasHistogram = Boolean(showHistogram && panel.hasHistogram && fitsHistogram);
    const maxHeight = Math.max(panel.minHeight, windowSize.height * MAX_PANEL_HEIGHT_FRACTION);
    const height = Math.floor(clamp(freeHeight - (hasHistogram ? HISTOGRAM_HEIGHT : 0), panel.minHeight, maxHeight));
    return { hasHistogram, panelStyle: panel.fitsContent ? { maxHeight: height } : { height } };
}

import minBy from 'lodash/minBy';
import { MASK_COMPONENT_TYPES, MASK_LIMITS, sanitizeMaskComponent } from 'plainlight-params';
import { useSharedValue } from 'react-native-reanimated';
import { getSourceToOutputMatrix } from '../../../edits/geometry';
import { createStroke, extendStroke, listHandles, measureLength, moveHandle } from '../../../edits/masks/maskShapes';
import { useNotice } from '../../../hooks/useNotice';
import { MIN_TARGET_SIZE } from '../../../styles/theme';
import {
    chainMatrices,
    createScaleMatrix,
    createTranslationMatrix,
    invertMatrix,
    transformPoint,
} from '../../../utilities/matrices';
import { useEditor } from '../useEditor';
import MaskOverlay from './MaskOverlay';
import { useOneFingerDrag } from './useOneFingerDrag';

// In points. A finger that moves less than this has only tapped.
const MIN_DRAG_DISTANCE = 4;
const MARKER_HIT_RADIUS = 14;
const MAX_POINT_COUNTS = { area: MASK_LIMITS.areaPointCount, color: MASK_LIMITS.colorPointCount };

function measureViewDistance(first, second) {
    return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Shapes the selected component of `maskEditor` on the photo. Returns the preview's `tool`, `getVisiblePoint(x, y)`,
 * which maps fractions of the photo's visible part to a mask's point, and `showBrush(brush)`, which outlines a brush.
 */
export function useMaskTool(maskEditor, previewSize) {
    const { photo, edit, photoRect, previewEdit } = useEditor();
    const showNotice = useNotice();
    const brushCursor = useSharedValue(null);
    const { mask, component, componentIndex, brush, isTinted, previewComponent, commitComponent } = maskEditor;

    function getPhotoToViewMatrix() {
        const { left, top, width, height } = photoRect.get();
        const toOutput = getSourceToOutputMatrix(photo, edit);
        return chainMatrices(toOutput, createScaleMatrix(width, height), createTranslationMatrix(left, top));
    }
    const mapToView = (photoPoint) => transformPoint(getPhotoToViewMatrix(), photoPoint);
    const mapToPhoto = (viewPoint) => transformPoint(invertMatrix(getPhotoToViewMatrix()), viewPoint);

    function getVisibleViewPoint(fractionX, fractionY) {
        const { left, top, width, height } = photoRect.get();
        const interpolate = (start, end, limit, fraction) =>
            Math.max(0, start) * (1 - fraction) + Math.min(limit, end) * fraction;
        return {
            x: interpolate(left, left + width, previewSize.width, fractionX),
            y: interpolate(top, top + height, previewSize.height, fractionY),
        };
    }

    function endShaping() {
        brushCursor.set(null);
        previewEdit(null);
        maskEditor.flashTint();
    }

    function startStroke({ x, y }) {
        const radius = measureLength(photo, mapToPhoto({ x, y }), mapToPhoto({ x: x + brush.size / 2, y }));
        let stroke = createStroke(mapToPhoto({ x, y }), { ...brush, radius });
        const getFields = () => ({ strokes: [...component.strokes, stroke] });
        brushCursor.set({ ...brush, x, y });
        maskEditor.forceTint(true);
        return {
            move(viewPoint) {
                brushCursor.set({ ...brush, x: viewPoint.x, y: viewPoint.y });
                const nextStroke = extendStroke(stroke, mapToPhoto(viewPoint), photo);
                if (nextStroke !== stroke && nextStroke.points.length <= MASK_LIMITS.strokePointCount) {
                    stroke = nextStroke;
                    previewComponent(getFields());
                    if (stroke.points.length === MASK_LIMITS.strokePointCount) {
                        showNotice('This stroke is as long as it can be. Lift your finger to start another.');
                    }
                }
            },
            finish() {
                commitComponent(getFields(), brush.erase ? 'Erase' : 'Paint');
                endShaping();
            },
            cancel: endShaping,
        };
    }

    // A drag that starts on no handle moves the whole gradient, so one that is off screen can be brought back.
    function startHandleDrag(startPoint) {
        const handles = listHandles(component, photo).map(({ id, point }) => ({ id, ...mapToView(point) }));
        const nearestHandle = minBy(handles, (candidate) => measureViewDistance(candidate, startPoint));
        const handle =
            measureViewDistance(nearestHandle, startPoint) <= MIN_TARGET_SIZE / 2 ? nearestHandle : handles[0];
        let movedComponent = null;
        return {
            move({ x, y }) {
                if (!movedComponent && measureViewDistance({ x, y }, startPoint) < MIN_DRAG_DISTANCE) {
                    return;
                }
                const point = mapToPhoto({ x: handle.x + x - startPoint.x, y: handle.y + y - startPoint.y });
                movedComponent = moveHandle(component, handle.id, point, photo);
                previewComponent(movedComponent);
                maskEditor.forceTint(true);
            },
            finish() {
                if (movedComponent) {
                    commitComponent(movedComponent, handle.id === 'center' ? 'Move' : 'Reshape');
                }
                endShaping();
            },
            cancel: endShaping,
        };
    }

    // A tap adds a point, and a tap on a point's marker removes it.
    function togglePoint(outputPoint) {
        const point = transformPoint(invertMatrix(getSourceToOutputMatrix(photo, edit)), outputPoint);
        const isTapped = (other) =>
            isTinted && measureViewDistance(mapToView(other), mapToView(point)) < MARKER_HIT_RADIUS;
        const maxCount = MAX_POINT_COUNTS[component.type];
        if (component.points.some(isTapped)) {
            commitComponent({ points: component.points.filter((other) => !isTapped(other)) }, 'Deselect');
        } else if (component.points.length < maxCount) {
            commitComponent(sanitizeMaskComponent({ ...component, points: [...component.points, point] }), 'Select');
        } else {
            showNotice(`${MASK_COMPONENT_TYPES[component.type]} takes ${maxCount} taps. Tap a dot to remove it.`);
        }
        maskEditor.flashTint();
    }

    const gesture = useOneFingerDrag((point) =>
        component.type === 'brush' ? startStroke(point) : startHandleDrag(point),
    );
    const inputsByType = {
        area: { onTapPoint: togglePoint },
        color: { onTapPoint: togglePoint },
        brush: { gesture },
        linear: { gesture },
        radial: { gesture },
    };

    return {
        tool: mask && {
            ...inputsByType[component.type],
            overlay: (
                <MaskOverlay
                    key={`${mask.id} ${componentIndex}`}
                    maskEditor={maskEditor}
                    brushCursor={brushCursor}
                    onMoveHandle={({ id, point }, offset) => {
                        const { x, y } = mapToView(point);
                        commitComponent(
                            moveHandle(component, id, mapToPhoto({ x: x + offset.x, y: y + offset.y }), photo),
                            'Move',
                        );
                    }}
                />
            ),
        },
        getVisiblePoint: (x, y) => mapToPhoto(getVisibleViewPoint(x, y)),
        showBrush: (shownBrush) => brushCursor.set(shownBrush && { ...shownBrush, ...getVisibleViewPoint(0.5, 0.5) }),
    };
}

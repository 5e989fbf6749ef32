import { PaintStyle } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { PixelRatio, Pressable, StyleSheet, View } from 'react-native';
import { drawFrame } from '../../engine/frames/drawFrame';
import { planFrame, scalePlan } from '../../engine/frames/planFrame';
import { useServices } from '../../hooks/useServices';
import { palette } from '../../styles/theme';
import PictureCanvas from '../PictureCanvas';

/** Shows where a black frame ends on the dark screen. */
function drawOutline(Skia, canvas, { width, height }) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(palette.track));
    paint.setStyle(PaintStyle.Stroke);
    canvas.drawRect({ x: 0.5, y: 0.5, width: width - 1, height: height - 1 }, paint);
    paint.dispose();
}

/** Returns the plan of the frame centered in a view, with its `x` and `y`. Device pixels keep its edges sharp. */
function planPreview({ photos, typesetter }, frame, viewSize) {
    const [width, height] = [viewSize.width * PixelRatio.get(), viewSize.height * PixelRatio.get()];
    const fullPlan = planFrame(photos, frame, typesetter);
    const plan = scalePlan(fullPlan, Math.min(width / fullPlan.width, height / fullPlan.height));
    return { ...plan, x: Math.round((width - plan.width) / 2), y: Math.round((height - plan.height) / 2) };
}

function recordFrame(Skia, plan, { images, typesetter, colorSpace }, borderColor) {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.scale(1 / PixelRatio.get(), 1 / PixelRatio.get());
    canvas.translate(plan.x, plan.y);
    drawFrame(canvas, plan, { Skia, typesetter, images, colorSpace });
    if (borderColor === 'black') {
        drawOutline(Skia, canvas, plan);
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

function getCellStyle(plan, cell) {
    const pixelRatio = PixelRatio.get();
    return {
        left: (plan.x + cell.x) / pixelRatio,
        top: (plan.y + cell.y) / pixelRatio,
        width: cell.width / pixelRatio,
        height: cell.height / pixelRatio,
    };
}

/**
 * Fills its parent, whose measured `size` it is given. `content` comes from `usePreviewContent`. With `onPressPhoto`,
 * which receives a photo's id, each photo is a control.
 */
export default function FrameCanvas({ content, frame, size, selectedPhotoId, onPressPhoto }) {
    const { Skia } = useServices();
    const canvasRef = useRef(null);
    const plan = useMemo(() => planPreview(content, frame, size), [content, frame, size]);
    useLayoutEffect(() => {
        canvasRef.current.showPicture(recordFrame(Skia, plan, content, frame.borderColor));
    }, [Skia, plan, content, frame.borderColor]);

    return (
        <View style={StyleSheet.absoluteFill}>
            <View accessible role="img" aria-label="Frame preview">
                <PictureCanvas
                    ref={canvasRef}
                    width={size.width}
                    height={size.height}
                    colorSpace={content.colorSpace}
                />
            </View>
            {onPressPhoto &&
                content.photoIds.map((photoId, index) => (
                    <Pressable
                        key={index}
                        role="checkbox"
                        aria-label={`Swap photo ${index + 1}`}
                        aria-checked={photoId === selectedPhotoId}
                        style={({ pressed }) => [
                            styles.cell,
                            getCellStyle(plan, plan.cells[index]),
                            (pressed || photoId === selectedPhotoId) && styles.selectedCell,
                        ]}
                        onPress={() => onPressPhoto(photoId)}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { position: 'absolute' },
    selectedCell: { borderWidth: 4, borderColor: palette.berry },
});

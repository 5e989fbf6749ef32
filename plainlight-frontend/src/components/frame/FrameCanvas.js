import { PaintStyle } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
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

/** Records the frame centered in `width` by `height` points. It is drawn in device pixels to keep edges sharp. */
function recordFrame(Skia, { photos, images, typesetter }, frame, { width, height }) {
    const pixelRatio = PixelRatio.get();
    const fullPlan = planFrame(photos, frame, typesetter);
    const plan = scalePlan(fullPlan, pixelRatio * Math.min(width / fullPlan.width, height / fullPlan.height));
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    canvas.translate(
        Math.round((width * pixelRatio - plan.width) / 2),
        Math.round((height * pixelRatio - plan.height) / 2),
    );
    drawFrame(canvas, plan, { Skia, typesetter, images, colorSpace: 'srgb' });
    if (frame.borderColor === 'black') {
        drawOutline(Skia, canvas, plan);
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

/** Fills its parent, whose measured `size` it is given. `content` comes from `usePreviewContent`. */
export default function FrameCanvas({ content, frame, size }) {
    const { Skia } = useServices();
    const canvasRef = useRef(null);
    useLayoutEffect(() => {
        canvasRef.current.showPicture(recordFrame(Skia, content, frame, size));
    }, [Skia, content, frame, size]);
    return <PictureCanvas ref={canvasRef} width={size.width} height={size.height} />;
}

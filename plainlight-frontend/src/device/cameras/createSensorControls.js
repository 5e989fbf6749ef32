import clamp from 'lodash/clamp';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import { Platform } from 'react-native';
import { readCameraMeter } from '../../../modules/camera-traits';
import {
    getDialRange,
    hasManualExposure,
    hasManualFocus,
    listManualNames,
    resolveManualExposure,
} from '../../camera/manualControls';

const SETTLE_TIMEOUT_MS = 1500;
const MIN_POLL_INTERVAL_MS = 250;
// The meter lags an exposure change by a few frames. Correcting sooner, or by the whole error, would oscillate.
const METER_LAG_FRAME_COUNT = 3;
const CORRECTION_WEIGHT = 0.6;
const METER_TOLERANCE_EV = 0.1;

/** Settles as `promise` does, or resolves after SETTLE_TIMEOUT_MS. */
function resolveOnTimeout(promise) {
    return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(resolve, SETTLE_TIMEOUT_MS);
        promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
    });
}

// iOS raises an exception, which no promise catches, for a manual value that the device does not support.
function getManualRanges(controller, device) {
    const shutterRange = getDialRange('shutterS');
    return pickBy({
        shutterS: device.supportsExposureLocking && {
            min: Math.max(shutterRange.min, controller.minExposureDuration),
            max: Math.min(shutterRange.max, controller.maxExposureDuration),
        },
        iso: device.supportsExposureLocking && { min: controller.minISO, max: controller.maxISO },
        focus: device.supportsFocusLocking && getDialRange('focus'),
        kelvin: device.supportsWhiteBalanceLocking && getDialRange('kelvin'),
    });
}

/**
 * Drives the exposure, focus and white balance of a running `device`: metering on a point, and the manual values,
 * which each take one of those away from metering. `cameraView` is the ref of VisionCamera's view.
 */
export function createSensorControls({ cameraView, device, onManualStatus, onError }) {
    const { controller } = cameraView;
    const ranges = getManualRanges(controller, device);
    let manual = null;
    let isLocked = false;
    let pendingReset = Promise.resolve();
    let pendingValues = Promise.resolve();
    let stopPolling = null;

    function lockExposure(correctionEv = 0) {
        const meteredProduct = controller.exposureDuration * controller.iso * 2 ** correctionEv;
        const { shutterS, iso } = resolveManualExposure(manual, meteredProduct, ranges);
        return controller.setExposureLocked(shutterS, iso);
    }

    function lockWhiteBalance() {
        const gains = controller.convertWhiteBalanceTemperatureAndTintValues({ temperature: manual.kelvin, tint: 0 });
        return controller.setWhiteBalanceLocked(mapValues(gains, (gain) => clamp(gain, 1, device.maxWhiteBalanceGain)));
    }

    const isManual = (name) => name in ranges && listManualNames(manual).includes(name);

    function applyManualValues() {
        pendingValues = Promise.all([
            (isManual('shutterS') || isManual('iso')) && lockExposure(),
            isManual('focus') && controller.setFocusLocked(manual.focus),
            isManual('kelvin') && lockWhiteBalance(),
        ]).catch(onError);
    }

    // iOS has no shutter or ISO priority mode, so the one of the two that is on Auto follows the meter from here.
    function followMeter({ exposureOffsetEv, kelvin }) {
        const isSemiAutomatic = isManual('shutterS') !== isManual('iso');
        if (isSemiAutomatic && !isLocked && Math.abs(exposureOffsetEv) > METER_TOLERANCE_EV) {
            lockExposure(-exposureOffsetEv * CORRECTION_WEIGHT).catch(onError);
        }
        const { exposureDuration: shutterS, iso, lensPosition: focus } = controller;
        onManualStatus({ values: { shutterS, iso, focus, kelvin }, ranges });
    }

    function startPolling() {
        let isPolling = true;
        let timeoutId;
        function pollMeter() {
            readCameraMeter(device.id).then((reading) => {
                if (isPolling) {
                    followMeter(reading);
                    const lagMs = METER_LAG_FRAME_COUNT * controller.exposureDuration * 1000;
                    timeoutId = setTimeout(pollMeter, Math.max(MIN_POLL_INTERVAL_MS, lagMs));
                }
            }, onError);
        }
        pollMeter();
        return () => {
            isPolling = false;
            clearTimeout(timeoutId);
        };
    }

    // resetFocus returns exposure and white balance to Auto as well. iOS runs these calls in order.
    function resetMetering() {
        isLocked = false;
        // This rejects once the session has stopped, and the next start resets it.
        pendingReset = controller.resetFocus().catch(noop);
        applyManualValues();
    }

    async function startMetering({ x, y }, { shouldLock }) {
        isLocked = shouldLock;
        // White balance is left out, because metering it on a colored subject tints the whole photo.
        const modes = [
            device.supportsExposureMetering && !hasManualExposure(manual) && 'AE',
            device.supportsFocusMetering && !hasManualFocus(manual) && 'AF',
        ].filter(Boolean);
        if (modes.length === 0) {
            return;
        }
        // Android runs both calls on a thread pool, where a reset could overtake this request and cancel it.
        await pendingReset;
        const options = { modes, adaptiveness: shouldLock ? 'locked' : 'continuous', autoResetAfter: null };
        const metering = cameraView.focusTo({ x, y }, options);
        // On iOS focusTo waits for an adjustment, and fails after 10 s if none was needed. The one-shot modes that it
        // sets lock by themselves.
        await (Platform.OS === 'ios' ? resolveOnTimeout(metering) : metering);
    }

    function setManualValues(values) {
        const returnsToAuto = difference(listManualNames(manual), listManualNames(values)).length > 0;
        manual = values;
        if (returnsToAuto) {
            resetMetering();
        } else {
            applyManualValues();
        }
        if (manual) {
            stopPolling ??= startPolling();
        }
    }

    // An iOS device keeps its lock and its manual values after it leaves a session.
    resetMetering();
    return {
        startMetering,
        resetMetering,
        setManualValues,
        waitUntilApplied: () => resolveOnTimeout(pendingValues),
        dispose: () => stopPolling?.(),
    };
}

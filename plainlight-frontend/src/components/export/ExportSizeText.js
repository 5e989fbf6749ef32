import compact from 'lodash/compact';
import { useCallback } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../utilities/UserError';
import MutedText from '../MutedText';
import { REDUCED_SIZE_MESSAGE } from './exportMessages';

function describeSize({ width, height, isReduced }, hasRawPreview) {
    return compact([
        `${width} × ${height} px`,
        hasRawPreview && 'Made from the preview inside the RAW file',
        isReduced && REDUCED_SIZE_MESSAGE,
    ]).join('. ');
}

/** States the pixel size that `job` will be exported at. */
export default function ExportSizeText({ job, options: { longEdge, maxWidth }, hasRawPreview }) {
    const { exporter } = useServices();
    const planJob = useCallback(
        () => exporter.planJob(job, { longEdge, maxWidth }),
        [exporter, job, longEdge, maxWidth],
    );
    const { value: size, error } = useAsyncValue(planJob);
    const text = error ? getUserMessage(error) : size && describeSize(size, hasRawPreview);

    return <MutedText>{text ?? '…'}</MutedText>;
}

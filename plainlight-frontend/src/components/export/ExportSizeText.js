import compact from 'lodash/compact';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { selectPhotoById } from '../../store/librarySlice';
import { getUserMessage } from '../../utilities/UserError';
import MutedText from '../MutedText';
import { REDUCED_SIZE_MESSAGE } from './exportMessages';

function describeSize({ width, height, isReduced }) {
    return compact([`${width} × ${height} px`, isReduced && REDUCED_SIZE_MESSAGE]).join('. ');
}

/** States the pixel size that `job` will be exported at. A RAW preview's size is unknown until it is decoded. */
export default function ExportSizeText({ job, longEdge }) {
    const { exporter } = useServices();
    const hasRawPreview = useSelector((state) => job.photoIds.some((id) => selectPhotoById(state, id)?.isRawPreview));
    const planJob = useCallback(() => exporter.planJob(job, longEdge), [exporter, job, longEdge]);
    const { value: size, error } = useAsyncValue(planJob);
    const text = error ? getUserMessage(error) : size && describeSize(size);

    return (
        <MutedText>
            {hasRawPreview ? 'Made from the preview inside the RAW file, which may be small.' : (text ?? '…')}
        </MutedText>
    );
}

import compact from 'lodash/compact';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPhotoById } from '../../store/librarySlice';
import { getUserMessage } from '../../utilities/UserError';
import { useServices } from '../../utilities/useServices';
import MutedText from '../MutedText';
import { REDUCED_SIZE_MESSAGE } from './exportMessages';

function describeSize({ width, height, isReduced }) {
    return compact([`${width} × ${height} px`, isReduced && REDUCED_SIZE_MESSAGE]).join('. ');
}

/** States the pixel size that `job` will be exported at. A RAW preview's size is unknown until it is decoded. */
export default function ExportSizeText({ job, longEdge }) {
    const { exporter } = useServices();
    const hasRawPreview = useSelector((state) => job.photoIds.some((id) => selectPhotoById(state, id)?.isRawPreview));
    const [text, setText] = useState('…');

    useEffect(() => {
        let isCurrent = true;
        exporter
            .planJob(job, longEdge)
            .then(describeSize, getUserMessage)
            .then((description) => isCurrent && setText(description));
        return () => {
            isCurrent = false;
        };
    }, [exporter, job, longEdge]);

    return (
        <MutedText>{hasRawPreview ? 'Made from the preview inside the RAW file, which may be small.' : text}</MutedText>
    );
}

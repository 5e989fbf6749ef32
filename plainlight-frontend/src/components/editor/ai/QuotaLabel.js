import { useSelector } from 'react-redux';
import { selectSession } from '../../../store/sessionSlice';
import { formatRemainingCount } from '../../account/quotaText';
import MutedText from '../../MutedText';

export default function QuotaLabel({ style }) {
    const session = useSelector(selectSession);
    return (
        session && (
            <MutedText variant="bodySmall" style={style}>
                {formatRemainingCount(session)}
            </MutedText>
        )
    );
}

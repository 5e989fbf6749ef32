import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import MutedText from '../MutedText';
import ProgressLine from '../ProgressLine';
import { formatQuotaOutlook, formatRemainingCount, getCurrentQuota } from './accountText';

export default function SessionSummary({ session }) {
    const { usedCount } = getCurrentQuota(session);
    return (
        <>
            <View style={[sharedStyles.row, styles.identity]}>
                <View style={[sharedStyles.centered, styles.avatar]}>
                    <Icon source={session.isMember ? 'star' : 'account'} size={26} color={palette.ink} />
                </View>
                <View style={sharedStyles.fill}>
                    <Text role="heading" aria-level={2} variant="titleMedium">
                        {session.isMember ? 'Member' : 'Free account'}
                    </Text>
                    <MutedText numberOfLines={1}>{session.address}</MutedText>
                </View>
            </View>
            <View style={[sharedStyles.row, styles.counts]}>
                <Text variant="bodyMedium">{`${usedCount} of ${session.quotaLimit} AI requests used`}</Text>
                <Text variant="labelLarge">{formatRemainingCount(session)}</Text>
            </View>
            <ProgressLine label="AI requests used today" progress={Math.min(1, usedCount / session.quotaLimit)} />
            <MutedText>Only requests that succeed count. {formatQuotaOutlook(session)}</MutedText>
        </>
    );
}

const styles = StyleSheet.create({
    identity: { gap: 12, marginBottom: 6 },
    avatar: { width: 48, height: 48, borderRadius: 24, backgroundColor: palette.mint },
    counts: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});

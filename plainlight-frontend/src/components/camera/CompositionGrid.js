import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import { OVERLAY_SHADOW } from './OverlayLabel';

const LINE_OFFSETS = { off: [], thirds: ['33.33%', '66.67%'], golden: ['38.2%', '61.8%'] };

export default function CompositionGrid({ grid }) {
    return LINE_OFFSETS[grid].map((offset) => (
        <Fragment key={offset}>
            <View testID="grid-column-line" style={[styles.line, styles.vertical, { left: offset }]} />
            <View style={[styles.line, styles.horizontal, { top: offset }]} />
        </Fragment>
    ));
}

const styles = StyleSheet.create({
    line: { position: 'absolute', opacity: 0.45, backgroundColor: palette.white, boxShadow: OVERLAY_SHADOW },
    vertical: { width: 1, height: '100%' },
    horizontal: { width: '100%', height: 1 },
});

import { ScrollView, StyleSheet } from 'react-native';
import ParamSlider from './ParamSlider';

/** A scrolling list of the sliders for `paths`. `children` scroll with it, above the first slider, and `footer` below the last. */
export default function SliderList({ paths, captionsByPath, footer, children }) {
    return (
        <ScrollView indicatorStyle="white" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
            {paths.map((path) => (
                <ParamSlider key={path} path={path} caption={captionsByPath?.[path]} />
            ))}
            {footer}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 12 },
});

import { ScrollView, StyleSheet } from 'react-native';
import ParamSlider from './ParamSlider';

/** A scrolling list of the sliders for `paths`. `children` scroll with it, above the first slider. */
export default function SliderList({ paths, children }) {
    return (
        <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
            {children}
            {paths.map((path) => (
                <ParamSlider key={path} path={path} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 12, paddingBottom: 4 },
});

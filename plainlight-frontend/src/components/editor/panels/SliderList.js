import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AdvancedControls from './AdvancedControls';
import ParamSlider from './ParamSlider';

/**
 * A scrolling list of the sliders for `paths`. `children` scroll with it, above the first slider, and `footer` below the
 * last. The controls for `advancedPaths` are collapsed under `advancedLabel`.
 */
export default function SliderList({
    paths,
    advancedPaths = [],
    advancedLabel = 'Advanced',
    captionsByPath,
    footer,
    children,
}) {
    const scrollRef = useRef(null);
    return (
        <ScrollView
            ref={scrollRef}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {children}
            {paths.map((path) => (
                <ParamSlider key={path} path={path} caption={captionsByPath?.[path]} />
            ))}
            {advancedPaths.length > 0 && (
                <AdvancedControls
                    label={advancedLabel}
                    paths={advancedPaths}
                    captionsByPath={captionsByPath}
                    onExpanded={(y) => scrollRef.current.scrollTo({ y })}
                />
            )}
            {footer}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 12 },
});

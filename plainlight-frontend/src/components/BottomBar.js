import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/theme';
import BarButton from './BarButton';

const DESTINATION_ICONS = {
    Camera: 'camera',
    Library: 'image-multiple',
    Statistics: 'chart-box',
    Account: 'account-circle',
};

export default function BottomBar() {
    const navigation = useNavigation();
    const route = useRoute();
    const insets = useSafeAreaInsets();

    // Camera is the root of the stack, and the other destinations replace each other above it.
    function openDestination(name) {
        if (name === 'Camera') {
            navigation.popTo(name);
        } else if (name !== route.name) {
            navigation.replace(name);
        }
    }

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + 6 }]}>
            {Object.entries(DESTINATION_ICONS).map(([name, icon]) => {
                const isSelected = name === route.name;
                return (
                    <BarButton
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        icon={icon}
                        label={name}
                        bold={isSelected}
                        color={isSelected ? palette.berry : palette.muted}
                        style={[styles.tab, isSelected && styles.selectedTab]}
                        onPress={() => openDestination(name)}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 6, backgroundColor: palette.white },
    tab: { flex: 1, borderRadius: 12 },
    selectedTab: { backgroundColor: palette.paper },
});

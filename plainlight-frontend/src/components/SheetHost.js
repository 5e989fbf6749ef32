import { useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SheetCountContext } from '../hooks/useSheetRegistration';
import { sharedStyles } from '../styles/theme';

/** Draws sheets over `children`, which it hides from VoiceOver and TalkBack while one is open. */
export default function SheetHost({ children }) {
    const [sheetCount, setSheetCount] = useState(0);
    const isCovered = sheetCount > 0;
    return (
        <SheetCountContext value={setSheetCount}>
            <Portal.Host>
                <View
                    // Otherwise the native view exists only while covered, and each change reattaches the screens.
                    collapsable={false}
                    accessibilityElementsHidden={isCovered}
                    importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                    style={sharedStyles.fill}
                >
                    {children}
                </View>
            </Portal.Host>
        </SheetCountContext>
    );
}

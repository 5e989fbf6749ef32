import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const palette = {
    berry: '#D4145A',
    mint: '#8CF2DE',
    white: '#FFFFFF',
    ink: '#221E26',
    muted: '#6B6570',
    paper: '#F6F5F7',
    hairline: '#E4E1E7',
    darkroom: '#121212',
    panel: '#1E1E1E',
    control: '#2E2E2E',
    track: '#5A5A5A',
    mutedOnDark: '#ABABAB',
    scrim: 'rgba(0, 0, 0, 0.6)',
};

export const fontAssets = { DMSans_400Regular, DMSans_700Bold };
export const fontFamilies = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const MIN_TARGET_SIZE = 44;
/** The font scale limit for text in bars of fixed width, such as tab labels. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

/** The font scale limit for text that can neither wrap nor scroll, such as a button's label. */
export const CONTROL_FONT_SCALE_LIMIT = 1.5;

// Each weight is its own family, and Android falls back to the system font if `fontWeight` is also set.
const fonts = mapValues(MD3LightTheme.fonts, (font, variant) => ({
    ...font,
    fontFamily: /^(body|default)/.test(variant) ? fontFamilies.regular : fontFamilies.bold,
    fontWeight: 'normal',
    letterSpacing: 0,
}));

function buildTheme(baseTheme, colors) {
    const elevation = { ...mapValues(baseTheme.colors.elevation, () => colors.surface), level0: 'transparent' };
    return { ...baseTheme, roundness: 2.4, fonts, colors: { ...baseTheme.colors, ...colors, elevation } };
}

export const lightTheme = buildTheme(MD3LightTheme, {
    primary: palette.berry,
    onPrimary: palette.white,
    background: palette.paper,
    surface: palette.white,
    surfaceVariant: palette.paper,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    outlineVariant: palette.hairline,
    secondaryContainer: palette.white,
    onSecondaryContainer: palette.ink,
    inverseSurface: palette.control,
    inverseOnSurface: palette.white,
    inversePrimary: palette.mint,
    backdrop: palette.scrim,
});

export const darkTheme = buildTheme(MD3DarkTheme, {
    primary: palette.mint,
    onPrimary: palette.ink,
    background: palette.darkroom,
    surface: palette.panel,
    surfaceVariant: palette.control,
    onSurface: palette.white,
    onSurfaceVariant: palette.mutedOnDark,
    outlineVariant: palette.control,
    secondaryContainer: palette.control,
    onSecondaryContainer: palette.white,
    backdrop: palette.scrim,
});

export const sharedStyles = StyleSheet.create({
    fill: { flex: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center' },
    pressed: { opacity: 0.6 },
    /** Keeps forms and cards readable on a tablet. */
    column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
});

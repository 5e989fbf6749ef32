import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Skia } from '@shopify/react-native-skia';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import memoize from 'lodash/memoize';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import CrashPanel from './src/components/CrashPanel';
import DecorativeIcon from './src/components/DecorativeIcon';
import DoubleTapGuard from './src/components/DoubleTapGuard';
import NoticeProvider from './src/components/NoticeProvider';
import StartupGate from './src/components/StartupGate';
import { createRuntime } from './src/createRuntime';
import { ServicesContext } from './src/hooks/useServices';
import AccountScreen from './src/screens/AccountScreen';
import CameraScreen from './src/screens/CameraScreen';
import EditorScreen from './src/screens/EditorScreen';
import FrameScreen from './src/screens/FrameScreen';
import LibraryScreen from './src/screens/LibraryScreen';
import PhotoDetailScreen from './src/screens/PhotoDetailScreen';
import RecycleBinScreen from './src/screens/RecycleBinScreen';
import SignInScreen from './src/screens/SignInScreen';
import StatisticsScreen from './src/screens/StatisticsScreen';
import { createStore } from './src/store/createStore';
import { fontAssets, lightTheme } from './src/styles/theme';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();
const PAPER_SETTINGS = { icon: DecorativeIcon };
// From iOS 26 a swipe anywhere goes back by default, which would take the grid's sideways drag selection.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Android mounts App again in the same process whenever it recreates the activity, as after a change of font size.
// A second library would then run its recovery and its queue on files that the first is still writing.
const getRuntimeAndStore = memoize((services) => {
    const runtime = createRuntime({ ...services, Skia });
    return { runtime, store: createStore(runtime) };
});

// Each screen draws its own menus, so that one closes with its screen, as when the camera shortcut is used.
function renderScreenLayout({ children }) {
    return <ActionSheetProvider>{children}</ActionSheetProvider>;
}

/** `services` holds the device adapters; `createPhoneServices` lists them. */
export default function App({ services }) {
    const { runtime, store } = getRuntimeAndStore(services);
    const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });

    if (!areFontsLoaded && !fontError) {
        return null;
    }

    const screens = (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Group screenOptions={{ animation: 'none' }}>
                <Stack.Screen name="Library" component={LibraryScreen} />
                <Stack.Screen name="Statistics" component={StatisticsScreen} />
                <Stack.Screen name="Account" component={AccountScreen} />
            </Stack.Group>
            <Stack.Screen name="RecycleBin" component={RecycleBinScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            {/* iOS's swipe-back gesture would take horizontal drags from the sliders and the photo pager. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
                <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
                <Stack.Screen name="Editor" component={EditorScreen} />
                <Stack.Screen name="Frame" component={FrameScreen} />
            </Stack.Group>
        </Stack.Navigator>
    );

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={runtime}>
                    <StoreProvider store={store}>
                        <PaperProvider theme={lightTheme} settings={PAPER_SETTINGS}>
                            <StatusBar style="light" />
                            <ErrorBoundary FallbackComponent={CrashPanel}>
                                <StartupGate>
                                    <NavigationContainer documentTitle={{ enabled: false }}>
                                        <DoubleTapGuard>
                                            <NoticeProvider>{screens}</NoticeProvider>
                                        </DoubleTapGuard>
                                    </NavigationContainer>
                                </StartupGate>
                            </ErrorBoundary>
                        </PaperProvider>
                    </StoreProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

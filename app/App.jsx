import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import useReduceMotion from "./hooks/useReduceMotion";
import useStartUp from "./hooks/useStartUp";
import CheckReportScreen from "./screens/CheckReportScreen";
import HomeScreen from "./screens/HomeScreen";
import ImportResultScreen from "./screens/ImportResultScreen";
import PresetEditorScreen from "./screens/PresetEditorScreen";
import PresetsScreen from "./screens/PresetsScreen";
import ProcessingScreen from "./screens/ProcessingScreen";
import ResultsScreen from "./screens/ResultsScreen";
import { useColors } from "./theme";

const Stack = createNativeStackNavigator();

// The gesture and animation libraries, which only the viewer needs, would slow every launch.
const loadViewer = () => require("./screens/ViewerScreen").default;

export default function App() {
  const { ground } = useColors();
  const isReady = useStartUp(ground);
  const animation = useReduceMotion() ? "fade" : "default";
  if (!isReady) return null;

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } };
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen
            name="Processing"
            component={ProcessingScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="CheckReport" component={CheckReportScreen} />
          <Stack.Screen
            name="Viewer"
            getComponent={loadViewer}
            // iOS 26 would take a swipe to the previous photo for Back.
            options={{ animation: "fade", animationDuration: 200, gestureEnabled: false }}
          />
          <Stack.Screen name="Presets" component={PresetsScreen} />
          <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
          <Stack.Screen name="ImportResult" component={ImportResultScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>
  );
}

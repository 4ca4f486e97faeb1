import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {Portal, useTheme} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {darkTheme, lightTheme} from '../stylesheets';
import {ExportScreen} from './export';
import {ProblemReportScreen} from './export/problemReport';
import {PromptProvider, SnackbarProvider} from './generic';
import {ModalBackground} from './generic/overlays/ModalBackground';
import {
  AddStepScreen,
  ChangeFrameScreen,
  GuideEditorScreen,
  GuidePreviewScreen,
  HighlightEditorScreen,
  ScreenshotViewerScreen,
  StepEditorScreen,
} from './guideEditor';
import {TabBar} from './navigation/TabBar';
import {useNotificationRouting} from './navigation/useNotificationRouting';
import {PrivacyReviewScreen} from './privacyReview';
import {ProjectDetailScreen} from './projectDetail';
import {ProjectsScreen} from './projects';
import {RecordScreen} from './record';
import {StopControl} from './record/StopControl';
import type {RootStackParamList, TabParamList} from './routes';
import {SettingsScreen} from './settings';
import {LicensesScreen} from './settings/LicensesScreen';
import {LicenseTextScreen} from './settings/LicenseTextScreen';
import {PrivacyStatementScreen} from './settings/PrivacyStatementScreen';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = isMotionReduced ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* The back swipe of iOS would compete with scrubbing and with mask edits. */}
      <Stack.Screen
        name="ProjectDetail"
        component={ProjectDetailScreen}
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen
        name="PrivacyReview"
        component={PrivacyReviewScreen}
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ProblemReport" component={ProblemReportScreen} />
      <Stack.Screen
        name="GuideEditor"
        component={GuideEditorScreen}
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen name="StepEditor" component={StepEditorScreen} />
      <Stack.Screen
        name="PrivacyStatement"
        component={PrivacyStatementScreen}
      />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
      {/* These have a close button; a dismissal swipe would compete with their own gestures. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          gestureEnabled: false,
        }}>
        <Stack.Screen name="AddStep" component={AddStepScreen} />
        <Stack.Screen name="ChangeFrame" component={ChangeFrameScreen} />
        <Stack.Screen
          name="HighlightEditor"
          component={HighlightEditorScreen}
        />
        <Stack.Screen
          name="ScreenshotViewer"
          component={ScreenshotViewerScreen}
        />
        <Stack.Screen name="GuidePreview" component={GuidePreviewScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const {navigation: theme} = useTheme().dark ? darkTheme : lightTheme;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigationRef, isReady);

  // From back to front: screens, the stop control, sheets, the snackbar, prompts.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <PromptProvider>
        <SnackbarProvider>
          <Portal.Host>
            <ModalBackground>
              <StackNavigator />
              <StopControl />
            </ModalBackground>
          </Portal.Host>
        </SnackbarProvider>
      </PromptProvider>
    </NavigationContainer>
  );
}

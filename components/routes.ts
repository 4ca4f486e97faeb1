import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Projects: undefined;
  Record: undefined;
  Settings: undefined;
};

export type StepParams = {projectId: string; stepId: string};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProjectDetail: {projectId: string};
  /** `activeStepId` is the step that the list scrolls to and the storyboard edits. */
  GuideEditor: {projectId: string; activeStepId?: string};
  StepEditor: StepParams;
  AddStep: {projectId: string; initialTimeMs?: number};
  ChangeFrame: StepParams;
  HighlightEditor: StepParams;
  ScreenshotViewer: StepParams;
  GuidePreview: {projectId: string};
  PrivacyReview: {projectId: string};
  Export: {projectId: string};
  ProblemReport: {projectId: string};
  PrivacyStatement: undefined;
  Licenses: undefined;
  LicenseText: {libraryName: string; textIndex: number};
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

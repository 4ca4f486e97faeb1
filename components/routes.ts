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

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProjectDetail: {projectId: string};
  GuideEditor: {projectId: string};
  GuidePreview: {projectId: string};
  PrivacyReview: {projectId: string};
  Export: {projectId: string};
  PrivacyStatement: undefined;
  Licenses: undefined;
  LicenseText: {libraryName: string; textIndex: number};
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

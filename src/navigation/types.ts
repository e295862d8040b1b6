import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {StreakMilestone} from '../domain/streakMilestones';

export type AuthStackParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: {email?: string} | undefined;
  PasswordReset: {email?: string} | undefined;
};

export type TabParams = {
  Today: undefined;
  Calendar: undefined;
  Path: undefined;
  Wins: undefined;
  Account: undefined;
};

export type MemberStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RetakeIntro: undefined;
  Questions: undefined;
  /** `isNew` is true directly after submitting, false from Past reports. */
  Report: {assessmentId: string; isNew: boolean};
  PastReports: undefined;
  StageCelebration: {assessmentId: string};
  StreakCelebration: {dayCount: StreakMilestone};
  /** `lessonId` is the lesson that finished the section. */
  SectionCelebration: {lessonId: string};
  Lesson: {lessonId: string};
  HabitPicker: undefined;
  /** `weekStart` selects an existing habit to edit; `goal` prefills a new one. */
  HabitSetup: {lessonId: string; weekStart?: string; goal?: string};
  Subscribe: undefined;
  DataExport: undefined;
  ChangePassword: undefined;
  SetPassword: {email: string};
  ChangeEmail: undefined;
  DeleteAccount: undefined;
  Support: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  NativeStackScreenProps<AuthStackParams, Name>;

export type MemberScreenProps<Name extends keyof MemberStackParams> =
  NativeStackScreenProps<MemberStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<MemberStackParams>
>;

export type MemberNavigation = NativeStackNavigationProp<MemberStackParams>;

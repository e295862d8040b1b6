import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {useMemberData} from '../context/MemberDataContext';
import {useMembership} from '../context/MembershipContext';
import {useReminderScheduling} from '../context/useReminderScheduling';
import {AssessmentIntroScreen} from '../screens/assessment/AssessmentIntroScreen';
import {PastReportsScreen} from '../screens/assessment/PastReportsScreen';
import {QuestionsScreen} from '../screens/assessment/QuestionsScreen';
import {ReportScreen} from '../screens/assessment/ReportScreen';
import {StageCelebrationScreen} from '../screens/assessment/StageCelebrationScreen';
import {ChangeEmailScreen} from '../screens/main/account/ChangeEmailScreen';
import {ChangePasswordScreen} from '../screens/main/account/ChangePasswordScreen';
import {DataExportScreen} from '../screens/main/account/DataExportScreen';
import {DeleteAccountScreen} from '../screens/main/account/DeleteAccountScreen';
import {SetPasswordScreen} from '../screens/main/account/SetPasswordScreen';
import {SupportScreen} from '../screens/main/account/SupportScreen';
import {HabitPickerScreen} from '../screens/main/habits/HabitPickerScreen';
import {HabitSetupScreen} from '../screens/main/habits/HabitSetupScreen';
import {SubscribeScreen} from '../screens/main/membership/SubscribeScreen';
import {LessonScreen} from '../screens/main/path/LessonScreen';
import {SectionCelebrationScreen} from '../screens/main/path/SectionCelebrationScreen';
import {StreakCelebrationScreen} from '../screens/main/today/StreakCelebrationScreen';
import {NavigationRoot} from './NavigationRoot';
import {TabNavigator} from './TabNavigator';
import type {MemberStackParams} from './types';

const Stack = createNativeStackNavigator<MemberStackParams>();

interface MemberStackProps {
  hasAccess: boolean;
  hasAssessment: boolean;
}

/** A screen that is open when its condition ends is removed from the stack. */
const MemberStack = memo(({hasAccess, hasAssessment}: MemberStackProps) => {
  const isOnboarding = hasAccess && !hasAssessment;
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isOnboarding ? (
          <Stack.Screen name="Onboarding" component={AssessmentIntroScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {hasAccess && (
          <Stack.Group>
            <Stack.Screen
              name="RetakeIntro"
              component={AssessmentIntroScreen}
            />
            <Stack.Screen name="Questions" component={QuestionsScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="HabitPicker" component={HabitPickerScreen} />
            <Stack.Screen name="HabitSetup" component={HabitSetupScreen} />
          </Stack.Group>
        )}
        <Stack.Group screenOptions={{animation: 'fade'}}>
          <Stack.Screen
            name="StageCelebration"
            component={StageCelebrationScreen}
          />
          <Stack.Screen
            name="StreakCelebration"
            component={StreakCelebrationScreen}
          />
          <Stack.Screen
            name="SectionCelebration"
            component={SectionCelebrationScreen}
          />
        </Stack.Group>
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="PastReports" component={PastReportsScreen} />
        {/* These close when the first route is replaced, which would break Back. */}
        <Stack.Group navigationKey={isOnboarding ? 'Onboarding' : 'Tabs'}>
          <Stack.Screen name="Subscribe" component={SubscribeScreen} />
          <Stack.Screen name="DataExport" component={DataExportScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationRoot>
  );
});

export function MemberNavigator() {
  const {latestAssessment} = useMemberData();
  const {status} = useMembership();
  useReminderScheduling();
  return (
    <MemberStack
      hasAccess={status !== 'expired'}
      hasAssessment={latestAssessment !== undefined}
    />
  );
}

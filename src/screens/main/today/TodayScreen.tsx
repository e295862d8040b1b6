import {TabScreen} from '../../../components/TabScreen';
import {useMemberData, useRetake} from '../../../context/MemberDataContext';
import {
  useRefresh,
  useStoredValue,
} from '../../../context/MemberSessionContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {
  getDayPeriod,
  getStreakPhase,
  type DayPeriod,
} from '../../../domain/today';
import type {TabScreenProps} from '../../../navigation/types';
import {HabitCard} from '../habits/HabitCard';
import {NextLessonCard} from '../path/NextLessonCard';
import {ReminderOfferCard} from '../reminders/ReminderOfferCard';
import {AddWinButton} from '../wins/AddWinButton';
import {RetakeCard} from './RetakeCard';
import {StreakCard} from './StreakCard';
import {TrialEndNotice} from './TrialEndNotice';

const GREETINGS: Record<DayPeriod, string> = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Hello there',
};

export function TodayScreen({navigation}: TabScreenProps<'Today'>) {
  const {checkIns, currentStreak} = useMemberData();
  const {hasAnsweredReminderOffer} = useStoredValue('preferences');
  const {now, today, timezone} = useTime();
  const {formatFullDate} = useFormatters();
  const membership = useMembership();
  const retake = useRetake();
  const refreshData = useRefresh();

  const phase = getStreakPhase(checkIns, currentStreak, today);
  const greeting =
    phase === 'returning'
      ? 'Welcome back'
      : GREETINGS[getDayPeriod(now, timezone)];
  const isReminderOffered = checkIns.size === 1 && !hasAnsweredReminderOffer;

  return (
    <TabScreen
      overline={formatFullDate(today)}
      title={greeting}
      headerRight={<AddWinButton />}
      onRefresh={refreshData}>
      <StreakCard phase={phase} />
      {isReminderOffered && <ReminderOfferCard />}
      {membership.status === 'trial' && <TrialEndNotice />}
      {retake?.isDue && (
        <RetakeCard onPress={() => navigation.navigate('RetakeIntro')} />
      )}
      <HabitCard />
      <NextLessonCard />
    </TabScreen>
  );
}

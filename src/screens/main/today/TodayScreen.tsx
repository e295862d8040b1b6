import {useWindowDimensions} from 'react-native';
import {TabScreen} from '../../../components/TabScreen';
import {useMemberData, useRetake} from '../../../context/MemberDataContext';
import {
  useRefresh,
  useStoredValue,
} from '../../../context/MemberSessionContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters, useNow, useTime} from '../../../context/TimeContext';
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

const MAX_GREETING_WIDTH = 232;
/** The screen's margins, `AddWinButton` and the gap before it. */
const RESERVED_HEADER_WIDTH = 158;

/** Shrinks the greeting so that it shares a row with the button on narrow phones. */
function useGreetingScale(): number {
  const {width} = useWindowDimensions();
  return Math.min(1, (width - RESERVED_HEADER_WIDTH) / MAX_GREETING_WIDTH);
}

export function TodayScreen({navigation}: TabScreenProps<'Today'>) {
  const {checkIns, currentStreak} = useMemberData();
  const {hasAnsweredReminderOffer} = useStoredValue('preferences');
  const {today, timezone} = useTime();
  const now = useNow();
  const {formatFullDate} = useFormatters();
  const membership = useMembership();
  const retake = useRetake();
  const refreshData = useRefresh();
  const greetingScale = useGreetingScale();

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
      titleScale={greetingScale}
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

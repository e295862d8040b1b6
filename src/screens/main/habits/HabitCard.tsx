import {Divider} from '@rneui/themed';
import {Card} from '../../../components/Card';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import {getPlanningWeeks} from '../../../domain/habits';
import {HabitActions} from './HabitActions';
import {HabitOfferCard} from './HabitOfferCard';
import {HabitSummary} from './HabitSummary';
import {OtherWeekRow} from './OtherWeekRow';

/** Shows this week's habit, or else next week's, or else offers one. */
export function HabitCard() {
  const {tw} = useTheme();
  const {weeklyHabits} = useMemberData();
  const [thisWeekStart, nextWeekStart] = getPlanningWeeks(useTime().today);
  const thisWeekHabit = weeklyHabits.get(thisWeekStart);
  const nextWeekHabit = weeklyHabits.get(nextWeekStart);
  const habit = thisWeekHabit ?? nextWeekHabit;

  if (!habit) {
    return <HabitOfferCard />;
  }
  const otherHabit = thisWeekHabit && nextWeekHabit;
  return (
    <Card style={tw`pb-0.5`}>
      <HabitSummary
        habit={habit}
        label={thisWeekHabit ? 'This week’s habit' : 'Next week’s habit'}
      />
      {!habit.doneAt && <HabitActions habit={habit} />}
      {(habit.doneAt !== null || otherHabit) && (
        <>
          <Divider />
          <OtherWeekRow
            weekName={thisWeekHabit ? 'next week' : 'this week'}
            habit={otherHabit}
          />
        </>
      )}
    </Card>
  );
}

import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {StreakBackdrop} from '../../../components/illustrations/StreakBackdrop';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import type {LocalDate} from '../../../domain/dates';
import type {StreakPhase} from '../../../domain/today';
import {CheckInSheet} from '../checkIns/CheckInSheet';
import {StreakSummary} from './StreakSummary';
import {WeekProgress} from './WeekProgress';

export function StreakCard({phase}: {phase: StreakPhase}) {
  const {tw} = useTheme();
  const {checkIns} = useMemberData();
  const {today} = useTime();
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const closeSheet = useCallback(() => setSheetDate(null), []);
  const isCheckedIn = checkIns.has(today);

  return (
    <Card variant="hero" style={tw`p-4`}>
      <StreakBackdrop isSunRisen={isCheckedIn} />
      <View style={tw`mb-9 pl-1 pr-22`}>
        <StreakSummary phase={phase} />
      </View>
      <WeekProgress checkIns={checkIns} today={today} />
      <Button
        title={isCheckedIn ? 'Checked in' : 'Check in'}
        variant={isCheckedIn ? 'onHeroTinted' : 'onHero'}
        icon={isCheckedIn ? 'check' : undefined}
        iconPosition="right"
        onPress={() => setSheetDate(today)}
        style={tw`mt-3`}
      />
      <CheckInSheet localDate={sheetDate} onClose={closeSheet} />
    </Card>
  );
}

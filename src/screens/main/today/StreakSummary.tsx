import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import type {StreakPhase} from '../../../domain/today';
import {formatCount} from '../../../utils/formatters';
import {AnimatedCount} from './AnimatedCount';

interface StreakFigureProps {
  count: number;
  unit: string;
  caption: string;
}

function StreakFigure({count, unit, caption}: StreakFigureProps) {
  const {tw} = useTheme();
  return (
    <View accessible aria-label={`${count} ${unit}. ${caption}`}>
      <View style={tw`flex-row flex-wrap items-end gap-x-2`}>
        <AnimatedCount key={count} count={count} />
        <Text variant="headline" color="onHero" style={tw`shrink pb-1.5`}>
          {unit}
        </Text>
      </View>
      <Text variant="caption" color="onHeroSecondary">
        {caption}
      </Text>
    </View>
  );
}

/** Leads with the current streak, or with the total after a missed day. */
export function StreakSummary({phase}: {phase: StreakPhase}) {
  const {tw} = useTheme();
  const {checkIns, currentStreak, bestStreak} = useMemberData();
  const bestStreakText = `Best: ${formatCount(bestStreak, 'day')}`;

  switch (phase) {
    case 'notStarted':
      return (
        <View accessible style={tw`min-h-20 justify-center gap-1`}>
          <Text variant="display" color="onHero">
            Day one
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            Your streak starts here.
          </Text>
        </View>
      );
    case 'returning':
      return (
        <StreakFigure
          count={checkIns.size}
          unit={checkIns.size === 1 ? 'check-in so far' : 'check-ins so far'}
          caption={`Streak: ${currentStreak} · ${bestStreakText}`}
        />
      );
    case 'active':
      return (
        <StreakFigure
          count={currentStreak}
          unit="day streak"
          caption={bestStreakText}
        />
      );
  }
}

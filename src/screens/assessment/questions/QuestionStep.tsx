import {View} from 'react-native';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Icon} from '../../../components/Icon';
import {InlineMessage} from '../../../components/InlineMessage';
import {OptionCard} from '../../../components/OptionCard';
import {Text} from '../../../components/Text';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import type {Question} from '../../../types/api';

const ANSWER_OPTIONS = [
  {value: 1, label: 'Never'},
  {value: 2, label: 'Rarely'},
  {value: 3, label: 'Sometimes'},
  {value: 4, label: 'Often'},
  {value: 5, label: 'Almost always'},
];

interface QuestionStepProps {
  question: Question;
  /** True when `question` was added or reworded while the screen was open. */
  isUpdated: boolean;
  selectedValue: number | undefined;
  onSelect(value: number): void;
}

export function QuestionStep({
  question,
  isUpdated,
  selectedValue,
  onSelect,
}: QuestionStepProps) {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const isShortWindow = useIsShortWindow();
  const area = FOCUS_AREAS[question.area];

  function handleSelect(value: number) {
    haptics.playFeedback('selection');
    onSelect(value);
  }

  return (
    <View style={tw`grow justify-between gap-3`}>
      <View style={tw.style(isShortWindow ? 'gap-1' : 'gap-3 pt-4')}>
        <View style={tw`flex-row items-center gap-2`}>
          <Icon name={area.icon} size={22} color="primary" />
          <Text variant="bodyStrong" color="primary">
            {area.label}
          </Text>
        </View>
        <Text variant={isShortWindow ? 'heading' : 'title'}>
          {question.text}
        </Text>
        {isUpdated ? (
          <InlineMessage
            variant="info"
            message="We’ve just updated this question. Your other answers are saved."
          />
        ) : (
          <Text color="textSecondary">
            How often, in the past three months?
          </Text>
        )}
      </View>
      <View
        role="radiogroup"
        aria-label="How often"
        style={tw.style(isShortWindow ? 'gap-1.5' : 'gap-2.5')}>
        {ANSWER_OPTIONS.map(({value, label}) => (
          <OptionCard
            key={value}
            title={label}
            isCompact={isShortWindow}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

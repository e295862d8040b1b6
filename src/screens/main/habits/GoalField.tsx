import type {FormikProps} from 'formik';
import {useRef, useState, type Ref} from 'react';
import {ScrollView, View, type TextInput} from 'react-native';
import {Chip} from '../../../components/Chip';
import {FormField} from '../../../components/FormField';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {GOAL_MAX_LENGTH} from '../../../domain/validation';

interface GoalFieldProps {
  form: FormikProps<{goal: string}>;
  suggestedGoals: string[];
  inputRef: Ref<TextInput>;
}

/** The goal's text field, and suggestions whose overwriting can be undone. */
export function GoalField({form, suggestedGoals, inputRef}: GoalFieldProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const [overwrittenGoal, setOverwrittenGoal] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const {goal} = form.values;
  const isSuggestedGoal = suggestedGoals.includes(goal);

  function applySuggestion(suggestion: string) {
    if (!isSuggestedGoal) {
      setOverwrittenGoal(goal.trim());
    }
    form.setFieldValue('goal', suggestion);
  }

  const chips = (
    <>
      {isSuggestedGoal && overwrittenGoal !== '' && (
        <Chip
          title="Undo"
          aria-label="Undo, back to your own words"
          icon="undo"
          onPress={() => form.setFieldValue('goal', overwrittenGoal)}
        />
      )}
      {suggestedGoals.map(suggestion => (
        <Chip
          key={suggestion}
          title={suggestion}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </>
  );

  return (
    <View style={tw`gap-0.5`}>
      <FormField
        ref={inputRef}
        form={form}
        name="goal"
        label="Your small goal"
        placeholder="Something you could do on a busy day"
        hint={
          suggestedGoals.length > 0 ? 'Or start from one of these' : undefined
        }
        characterLimit={GOAL_MAX_LENGTH}
        multiline
        minLineCount={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {isLargeText ? (
        <View style={tw`items-start gap-1`}>{chips}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          // Reveals Undo when it is inserted before the suggestions.
          onContentSizeChange={() => scrollRef.current?.scrollTo({x: 0})}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={tw`-mx-6`}
          contentContainerStyle={tw`gap-2 px-6`}>
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

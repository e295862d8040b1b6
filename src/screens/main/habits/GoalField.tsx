import type {FormikProps} from 'formik';
import type {Ref} from 'react';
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

/** The goal's text field, with suggestions that fill it. */
export function GoalField({form, suggestedGoals, inputRef}: GoalFieldProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const chips = suggestedGoals.map(goal => (
    <Chip
      key={goal}
      title={goal}
      onPress={() => form.setFieldValue('goal', goal)}
    />
  ));

  return (
    <View style={tw`gap-0.5`}>
      <FormField
        ref={inputRef}
        form={form}
        name="goal"
        label="Your small goal"
        placeholder="Something you could do on a busy day"
        hint={chips.length > 0 ? 'Or start from one of these' : undefined}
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

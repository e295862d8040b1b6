import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/renderApp';

test('VoiceOver gets a tab’s role and position as its value', async () => {
  await renderSignedInApp();

  expect(screen.getByRole('tab', {name: 'Calendar'})).toHaveAccessibilityValue({
    text: 'tab, 2 of 5',
  });
});

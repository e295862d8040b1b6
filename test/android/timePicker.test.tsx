import {fireEvent, screen} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {openHabitSetup} from '../support/habitSetup';
import {pressButton, renderSignedInApp} from '../support/renderApp';

async function renderTimePicker(appearance = 'light') {
  await renderSignedInApp({
    configure: ({services}) =>
      services.storage.setItem('appearance', appearance),
  });
  await openHabitSetup();
  await pressButton(/^Time/);
}

test('applies the hour selected in the dropdown', async () => {
  await renderTimePicker();

  fireEvent(screen.getByLabelText('Hour'), 'select', {
    nativeEvent: {position: 21},
  });
  await pressButton('Done');

  expect(screen.getByRole('button', {name: 'Time, 21:00'})).toBeOnTheScreen();
});

test('gives the dropdown’s items the dark theme’s colours', async () => {
  await renderTimePicker('dark');

  expect(screen.getByLabelText('Hour').props.items[0].style).toMatchObject({
    color: processColor('#E8ECF1'),
    backgroundColor: processColor('#111418'),
  });
});

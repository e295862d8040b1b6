import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {screen} from '@testing-library/react-native';
import {openHabitSetup} from '../support/habitSetup';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

async function openTimePicker() {
  await openHabitSetup();
  await pressButton(/^Time/);
}

async function openDatePicker() {
  await pressButton('Add a win');
  await pressControl('radio', 'Earlier');
}

test.each([
  ['time picker', openTimePicker],
  ['date picker', openDatePicker],
])(
  'the %s’s sheet has no pan gesture on its content',
  async (_name, openSheet) => {
    await renderSignedInApp();

    await openSheet();

    const topSheet = screen.UNSAFE_getAllByType(BottomSheetModal).at(-1);
    expect(topSheet.props.enableContentPanningGesture).toBe(false);
  },
);

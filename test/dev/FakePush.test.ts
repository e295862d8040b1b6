import {FakePush} from '../../dev/FakePush';
import {FakeClock} from '../support/fakeDevice';

const REMINDER = {
  id: '2027-01-11',
  title: 'Footing',
  body: 'Time for your habit.',
  fireAt: Date.parse('2027-01-14T10:00:00Z'),
};

async function createPushWithReminder(instant) {
  const push = new FakePush(new FakeClock(instant));
  await push.scheduleLocal(REMINDER);
  return push;
}

test('a reminder is not delivered before it is due', async () => {
  const push = await createPushWithReminder('2027-01-14T09:59:59Z');

  expect(push.deliverDueReminders()).toEqual([]);
});

test('a due reminder is delivered once', async () => {
  const push = await createPushWithReminder('2027-01-14T10:00:00Z');

  expect(push.deliverDueReminders()).toEqual([REMINDER]);
  expect(push.deliverDueReminders()).toEqual([]);
});

test('a due reminder is not shown without permission', async () => {
  const push = await createPushWithReminder('2027-01-14T10:00:00Z');
  push.isPermissionGranted = false;

  expect(push.deliverDueReminders()).toEqual([]);
});

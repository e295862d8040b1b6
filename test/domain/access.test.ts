import {getAccessTime, getEntitlement} from '../../src/domain/access';

const trialEndsAt = '2027-01-19T12:00:00Z';

test.each([
  ['during the trial', null, '2027-01-19T11:59:59Z', 'trial'],
  ['at the end of the trial', null, '2027-01-19T12:00:00Z', 'expired'],
  [
    'when subscribed during the trial',
    '2027-02-10T00:00:00Z',
    '2027-01-12T00:00:00Z',
    'active',
  ],
  [
    'when refunded during the trial',
    '2027-01-11T00:00:00Z',
    '2027-01-12T00:00:00Z',
    'trial',
  ],
  [
    'after the paid period',
    '2027-02-10T00:00:00Z',
    '2027-02-10T00:00:00Z',
    'expired',
  ],
])('derives the entitlement %s', (_name, entitlementEndsAt, now, expected) => {
  expect(
    getEntitlement({trialEndsAt, entitlementEndsAt}, Date.parse(now)),
  ).toBe(expected);
});

test.each([
  ['behind', '2027-01-01T00:00:00Z', '2027-01-14T00:00:00Z'],
  ['ahead of', '2027-01-20T00:00:00Z', '2027-01-20T00:00:00Z'],
])(
  'uses the later time when the device is %s the server',
  (_name, deviceTime, expected) => {
    const accessTime = getAccessTime(
      Date.parse(deviceTime),
      '2027-01-14T00:00:00Z',
    );

    expect(accessTime).toBe(Date.parse(expected));
  },
);

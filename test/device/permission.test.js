import { parsePermission } from '../../src/device/permission';

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'askable' },
  { status: 'denied', canAskAgain: true, expected: 'askable' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])('maps $status with canAskAgain $canAskAgain to $expected', ({ expected, ...response }) => {
  expect(parsePermission(response)).toBe(expected);
});

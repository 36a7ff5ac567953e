import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../support/advanceTimers';
import type { TestPhone } from '../support/createTestPhone';
import { getDayTime } from '../support/factories';
import { renderApp, resumeAt } from '../support/renderApp';
import { pressButton, toggleSwitch } from '../support/userActions';

const SWITCH_NAME = 'Daily reminder to measure';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderApp({ timeZone: 'Europe/Berlin' });
  await pressButton('Settings');
});

test('is off by default, and asks for no permission', () => {
  expect(phone.state.reminder).toBeNull();
  expect(phone.services.reminders.requestPermission).not.toHaveBeenCalled();
});

test('stays off and explains why if the permission is refused', async () => {
  phone.state.hasNotificationPermission = false;

  await toggleSwitch(SWITCH_NAME);

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
});

test('reports a failure to schedule it', async () => {
  jest
    .spyOn(phone.services.reminders, 'scheduleReminder')
    .mockRejectedValue(new Error('No alarm service'));

  await toggleSwitch(SWITCH_NAME);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't update the reminder/);
});

describe('once it is on', () => {
  beforeEach(() => toggleSwitch(SWITCH_NAME));

  test('it is due at the next 08:00', () => {
    expect(phone.state.reminder?.firstTriggerAt).toBe(Date.parse('2027-01-08T08:00+01:00'));
  });

  test('it moves to the time that the user picks', async () => {
    await pressButton('Reminder time');

    fireEvent(screen.getByLabelText('Time picker'), 'change', 21 * 60 + 30);
    await flushUpdates();

    expect(phone.state.reminder?.firstTriggerAt).toBe(Date.parse('2027-01-07T21:30+01:00'));
  });

  test('it keeps its local time across a clock change', async () => {
    await resumeAt(phone, Date.parse('2027-03-27T12:00+01:00'));

    expect(phone.state.reminder?.firstTriggerAt).toBe(Date.parse('2027-03-28T08:00+02:00'));
  });

  test('a permission that was revoked is explained', async () => {
    phone.state.hasNotificationPermission = false;

    await resumeAt(phone, getDayTime(1));

    expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
  });

  test('switching it off cancels it', async () => {
    await toggleSwitch(SWITCH_NAME);

    expect(phone.state.reminder).toBeNull();
  });

  test('"Delete all data" cancels it', async () => {
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(phone.state.reminder).toBeNull();
  });
});

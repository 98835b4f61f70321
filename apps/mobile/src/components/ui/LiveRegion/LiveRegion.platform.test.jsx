import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import '../../../i18n/i18n';
import { Field } from '../Field/Field';
import { Notice } from '../Notice/Notice';

async function listAnnouncements(element) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  const { rerender } = render(element);
  await act(async () => rerender(element));
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

it('announces the errors of one render together, only where aria-live has no effect', async () => {
  const announcements = await listAnnouncements(
    <>
      <Field label="Name" error="Please fill this in." />
      <Notice tone="danger" message="Fully booked" />
      <Notice message="A static hint" />
    </>,
  );

  expect(announcements).toEqual(
    Platform.select({ ios: ['Name: Please fill this in.\nFully booked'], android: [] }),
  );
});

it('announces nothing from a screen that is not focused', async () => {
  const announcements = await listAnnouncements(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice tone="danger" message="Fully booked" />
    </NavigationContext>,
  );

  expect(announcements).toEqual([]);
});

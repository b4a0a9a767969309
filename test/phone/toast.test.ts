import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from '../../src/context/ToastContext';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('an expiring toast does not hide a newer one', async () => {
  jest.useFakeTimers();
  const showToast = renderHook(useToast, { wrapper: ToastProvider }).result.current;
  await act(async () => showToast('Saved'));

  await act(async () => {
    showToast('Write failed', 'danger');
    jest.runOnlyPendingTimers();
  });

  expect(screen.getByText('Write failed')).toBeVisible();
});

import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { Root } from '../../app/root';
import { getConversationKey } from '../../src/storage/storage';
import { buildProblem } from '../support/builders';
import { createMemoryStorage } from '../support/memory-storage';
import { addAudit, createCompanyServices, createTestDevice } from '../support/test-services';

// These tests render the native implementations of the screens, and cover the events that a browser
// does not have.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native defines this global at run time, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

let appStateListeners;
let backListeners;

/** Replaces `emitter.addEventListener`, and returns the live set of its listeners. */
function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

async function renderApp(openStorage) {
  render(<Root openStorage={openStorage} device={createTestDevice()} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Android calls the newest listener first, and stops at one that returns true. */
async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

beforeEach(() => {
  jest.useFakeTimers();
  appStateListeners = captureListeners(AppState);
  backListeners = captureListeners(BackHandler);
});

describe('a database that fails to open', () => {
  beforeEach(() =>
    renderApp(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('SQLITE_IOERR'))
        .mockResolvedValue(createMemoryStorage()),
    ),
  );

  test('shows a plain message', () => {
    expect(screen.getByText('Your data could not be opened')).toBeVisible();
    expect(screen.queryByText(/SQLITE_IOERR/)).toBeNull();
  });

  test('can be retried', async () => {
    await pressButton('Try again');
    expect(await screen.findByLabelText('Company name')).toBeVisible();
  });
});

test('a failed write shows a toast and keeps the form', async () => {
  const database = createMemoryStorage();
  await renderApp(async () => database);
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Alder Lane');

  database.failNextWrite();
  await pressButton('Save');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Alder Lane');
});

test('new working weeks show a busy indicator at 500 problems', async () => {
  const services = await createCompanyServices();
  const auditId = await addAudit(services);
  const problems = Array.from({ length: 500 }, () => buildProblem({ auditId }));
  await services.database.runTransaction((transaction) =>
    transaction.saveRows('problems', problems),
  );
  await renderApp(async () => services.database);
  await pressButton(/Settings/);
  fireEvent.changeText(await screen.findByLabelText('Working weeks per year'), '40');

  // The transaction never settles, so the indicator stays mounted.
  jest.spyOn(services.database, 'runTransaction').mockReturnValue(new Promise(() => {}));
  await pressButton('Save');

  expect(await screen.findByText('Reworking the figures')).toBeOnTheScreen();
});

describe('with a company and an audit', () => {
  let services;
  let auditId;

  beforeEach(async () => {
    services = await createCompanyServices();
    auditId = await addAudit(services);
    await renderApp(async () => services.database);
  });

  test('going to the background saves the draft without waiting for a pause', async () => {
    for (const name of [/Audits/, /Accounts office/, /Waiting/]) await pressButton(name);
    const titleInput = await screen.findByLabelText('Title');
    await act(async () => fireEvent.changeText(titleInput, 'Half an answer'));

    await act(async () => appStateListeners.forEach((listener) => listener('background')));

    const key = getConversationKey({ auditId, kindCode: 'waiting' });
    expect(await services.database.getRow('conversations', key)).toMatchObject({
      draft: { title: 'Half an answer' },
    });
  });

  test('a covered screen shows a commit before it regains focus', async () => {
    await pressButton('New audit');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Warehouse');
    await pressButton('Start audit');
    expect(await screen.findByText(/^2 audits/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  describe('and unsaved settings, the hardware back button', () => {
    beforeEach(async () => {
      await pressButton(/Settings/);
      await userEvent.type(await screen.findByLabelText('Company name'), ' Ltd');
      await pressHardwareBack();
    });

    test('asks before discarding them', () => {
      expect(screen.getByText('Discard your changes?')).toBeVisible();
    });

    test('closes the dialog and keeps them when pressed again', async () => {
      await pressHardwareBack();
      expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Test Company Ltd');
    });
  });
});

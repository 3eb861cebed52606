/** The whole app with its native twins, on stand-ins for the phone's modules. */
import 'react-native-gesture-handler/jestSetup';
import { plotAt } from '@cemetery/core/grid/plots';
import { cellIdAt } from '@cemetery/core/ids';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { showOnMap } from '@/lib/navigation';
import { currentCemetery } from '@/repositories/cemeteryRepository';

jest.mock('../global.css', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const sqlite = new (jest.requireActual('better-sqlite3'))(':memory:');
    return {
      async prepareAsync(sql) {
        const statement = sqlite.prepare(sql);
        return {
          finalizeAsync: async () => undefined,
          async executeAsync(params) {
            const rows = statement[statement.reader ? 'all' : 'run'](...params);
            return { getAllAsync: async () => rows };
          },
        };
      },
    };
  },
}));

const PATIENT = { timeout: 20_000 };
async function press(role, name) {
  const control = await screen.findByRole(role, { name }, PATIENT);
  await act(async () => fireEvent.press(control));
}

/** Nothing is laid out here, so each view that asks is told that it is the size of a phone. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  )) {
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    });
  }
}

test('the sample opens on a phone, and a burial saved there shows on its plot', async () => {
  renderRouter('./app');
  await press('button', 'Try a sample cemetery');
  await screen.findByText('Select', {}, PATIENT);
  layOut();
  await screen.findByLabelText(/^Map of North/, {}, PATIENT);

  const { ledger } = currentCemetery.get().replica;
  const row = Array.from({ length: 14 }, (_, col) => cellIdAt(ledger.sections[0].id, 2, col + 1));
  act(() => showOnMap(row.find((id) => plotAt(ledger, id)?.status === 'available')));
  // The sheet takes taps only once the second half of a double tap has had its time.
  await screen.findByText('Add burial', {}, PATIENT);
  act(() => jest.advanceTimersByTime(1000));
  await press('button', 'Add burial');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ida Sample');
  fireEvent.changeText(screen.getByLabelText('Died'), '1912');
  await press('button', 'Save');
  expect(await screen.findByText('died 1912', {}, PATIENT)).toBeTruthy();

  for (const [tab, text] of [
    ['Search', /burial/i],
    ['Owners', 'New deed'],
    ['Reports', 'Burial register'],
    ['More', 'Recently deleted'],
  ]) {
    await press('tab', tab);
    expect(await screen.findAllByText(text, {}, PATIENT)).not.toEqual([]);
  }
}, 240_000);

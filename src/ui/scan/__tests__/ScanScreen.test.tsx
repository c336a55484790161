import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildRelease } from '@/ui/catalog/__tests__/buildRelease';
import { FakeApi } from '@dev/api/FakeApi';
import { buildRecord } from '@dev/api/rows';

const UPC_A = '602537351169';
const ownedRecord = buildRecord({ release_id: 1, master_id: 100, barcodes: [`0${UPC_A}`] });

async function openScan({ records = [ownedRecord], isPermitted = true } = {}) {
  const api = new FakeApi({ records });
  const results = [buildRelease({ release_id: 2 })];
  api.on('get', '/catalog/search', () => ({ results, next_cursor: null }));
  const services = createFakeServices(api);
  jest.mocked(services.barcodeScanner.requestPermission).mockResolvedValue(isPermitted);
  await renderApp('/scan', api, services);
  const findCamera = () => screen.UNSAFE_queryByType(services.barcodeScanner.Preview);
  async function scanBarcode(text) {
    act(() => findCamera().props.onScan(text));
    await advanceTime();
  }
  return { api, services, findCamera, scanBarcode };
}

test('an owned barcode is recognized offline', async () => {
  const { api, scanBarcode } = await openScan();
  api.isReachable = false;

  await scanBarcode(UPC_A);

  expect(screen.getByRole('heading', { name: 'You own this' })).toBeOnTheScreen();
});

test('the next barcode replaces the result', async () => {
  const { scanBarcode } = await openScan();
  await scanBarcode(UPC_A);

  await scanBarcode('4006381333931');

  expect(screen.getByRole('heading', { name: 'You own another pressing' })).toBeOnTheScreen();
});

test('repeated frames of one barcode cause one search', async () => {
  const { api, scanBarcode } = await openScan();

  await scanBarcode(UPC_A);
  await scanBarcode(`0${UPC_A}`);

  expect(api.requests.filter(({ path }) => path === '/catalog/search')).toHaveLength(1);
});

test('nothing is ruled out while barcodes are pending', async () => {
  const { scanBarcode } = await openScan({ records: [buildRecord({ release_id: 9 })] });

  await scanBarcode(UPC_A);

  expect(screen.getByRole('heading', { name: 'Can’t tell yet' })).toBeOnTheScreen();
});

test('typed digits are checked without the camera', async () => {
  await openScan({ isPermitted: false });
  fireEvent.changeText(screen.getByLabelText('Barcode'), '6 02537 35116 9');

  await pressButton('Check');

  expect(screen.getByRole('heading', { name: 'You own this' })).toBeOnTheScreen();
});

test('too few digits get an error', async () => {
  await openScan();
  fireEvent.changeText(screen.getByLabelText('Barcode'), '60253');

  await pressButton('Check');

  expect(screen.getByRole('alert')).toHaveTextContent(/usually 12 or 13/);
});

test('a denied permission links to Settings', async () => {
  const { services } = await openScan({ isPermitted: false });

  await pressButton('Open Settings');

  expect(services.browser.openSettings).toHaveBeenCalled();
});

test('the torch button turns the torch on', async () => {
  const { findCamera } = await openScan();

  await pressButton('Turn the torch on');

  expect(findCamera().props.isTorchOn).toBe(true);
});

test('the camera is off while another screen is in front', async () => {
  const { findCamera, scanBarcode } = await openScan({ records: [] });
  await scanBarcode(UPC_A);

  await pressButton(/MR 4021/);

  expect(findCamera()).toBeNull();
});

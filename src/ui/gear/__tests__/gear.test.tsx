import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { selectOption } from '@/testing/selectOption';
import { FakeApi } from '@dev/api/FakeApi';
import { buildGear } from '@dev/api/rows';

const PHOTO = {
  id: 'photo',
  url: 'https://api.test/a.jpg',
  thumbnail_url: 'https://api.test/b.jpg',
};

function openTurntable() {
  const gear = [buildGear({ id: 'turntable', model: 'TD 160', photo: PHOTO })];
  return renderApp('/gear/turntable', new FakeApi({ gear }));
}

test('gear is listed in the order of the signal path', async () => {
  const gear = [buildGear({ type: 'speakers', brand: 'KEF' }), buildGear({ brand: 'Rega' })];
  await renderApp('/', new FakeApi({ gear }));

  await selectOption('tab', 'Gear');

  const names = screen.getAllByText(/KEF|Rega/).map((element) => element.props.children);
  expect(names).toEqual(['Rega', 'KEF']);
});

test('gear added offline appears in the list', async () => {
  const { api } = await renderApp('/');
  api.isReachable = false;
  await selectOption('tab', 'Gear');
  await pressButton('Add your first piece');

  await selectOption('radio', 'Amp');
  fireEvent.changeText(screen.getByLabelText('Brand'), 'Sansui');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Sansui/ })).toBeOnTheScreen();
});

test('a blank brand is refused', async () => {
  await renderApp('/gear/new');

  fireEvent.changeText(screen.getByLabelText('Brand'), '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter the brand.')).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  const { services } = await renderApp('/gear/new');
  jest.spyOn(services.photoFiles, 'save').mockRejectedValue(new Error('ENOSPC'));
  fireEvent.changeText(screen.getByLabelText('Brand'), 'Rega');
  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await pressButton('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Rega');
});

test('an edit sends only the changed field', async () => {
  const { api } = await openTurntable();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'New belt');
  await pressButton('Save');

  const request = api.requests.find(({ method }) => method === 'patch');
  expect(request?.body).toEqual({ notes: 'New belt', edited_at: expect.any(String) });
});

test('the photo can be removed', async () => {
  const { api } = await openTurntable();

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(api.gear.get('turntable')?.photo).toBeNull();
});

test.each([true, false])('deletion follows its confirmation: %s', async (isConfirmed) => {
  const { api, services } = await openTurntable();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(isConfirmed);

  await pressButton('Delete gear');

  expect(api.gear.get('turntable')?.deleted).toBe(isConfirmed);
});

test('a link to deleted gear says so', async () => {
  await renderApp('/gear/unknown');

  expect(screen.getByRole('heading', { name: 'This gear is gone' })).toBeOnTheScreen();
});

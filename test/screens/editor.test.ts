import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useChickenDraftStore } from '@/stores/chicken-draft-store';
import { device, server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMedia, buildUser, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp, setOnline, typeText } from '../support/render-app';

const chicken = buildChicken({ owner: buildUser({ id: MY_USER_ID }) });

const toUploadResponse = (media) => ({ status: 200, body: JSON.stringify(media) });
const getLastBody = (operationId) => server.getRequests(operationId).at(-1)?.body;
const selectOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

function buildSavedChicken({ body }) {
  return { ...chicken, ...body, media: body.mediaIds.map((id) => buildMedia({ id })) };
}

beforeEach(() => {
  server.handleRequest('getChicken', () => chicken);
  server.handleRequest('createChicken', buildSavedChicken);
  server.handleRequest('updateChicken', buildSavedChicken);
});

const renderEditScreen = () => renderApp(`/chicken/${chicken.id}/edit`);

async function addPhoto() {
  await pressButton('Add photos or videos');
  await pressButton('Choose from library');
  await pressButton('Use 1 photo');
  await waitFor(() => expect(device.files.uploadFile).toHaveBeenCalled());
}

async function fillIndividualFields() {
  await addPhoto();
  await typeText('Name', 'Mook');
  await selectOption('Hen');
  await selectOption('White');
  await typeText('Weight (kg)', '๒,๕');
}

it('waits for a running upload and includes an edit made during the wait', async () => {
  const media = buildMedia();
  let finishUpload;
  device.files.uploadFile.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  renderEditScreen();
  await addPhoto();
  await pressButton('Save');
  await screen.findByText('Waiting for 1 upload');

  await typeText('Name', 'Mook');
  finishUpload(toUploadResponse(media));

  await screen.findByText('Saved Mook');
  expect(getLastBody('updateChicken')).toMatchObject({
    hatchDate: '2026-03-01',
    mediaIds: [chicken.media[0].id, media.id],
  });
});

it('keeps a photo that was added after the chicken was cached', async () => {
  renderApp(`/chicken/${chicken.id}`);
  await screen.findByLabelText('Edit chicken');
  const media = [...chicken.media, buildMedia()];
  server.handleRequest('getChicken', () => ({ ...chicken, media }));
  await pressButton('Edit chicken');
  await typeText('Name', 'Mook');

  await pressButton('Save');

  await screen.findByText('Saved Mook');
  expect(getLastBody('updateChicken').mediaIds).toEqual(media.map(({ id }) => id));
});

it('closes after a save only once the screen above it has closed', async () => {
  let finishSave;
  const response = new Promise((resolve) => (finishSave = resolve));
  server.handleRequest('updateChicken', () => response);
  const app = renderEditScreen();
  await typeText('Name', 'Mook');
  await pressButton('Save');
  act(() => router.push('/likes'));

  finishSave({ ...chicken, name: 'Mook' });

  await screen.findByText('Saved Mook');
  expect(app.getPathname()).toBe('/likes');
  act(() => router.back());
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

it('asks before it saves without a failed upload', async () => {
  device.files.uploadFile.mockRejectedValue(new Error('Connection reset'));
  renderEditScreen();
  await addPhoto();
  await pressButton('Save');
  await screen.findByText('1 upload failed');
  expect(server.getRequests('updateChicken')).toEqual([]);

  await pressButton('Save anyway');

  await screen.findByText('Saved Khamin');
  expect(getLastBody('updateChicken').mediaIds).toEqual([chicken.media[0].id]);
});

it('uploads again and saves after media_unavailable', async () => {
  const [expiredMedia, media] = [buildMedia(), buildMedia()];
  device.files.uploadFile
    .mockResolvedValueOnce(toUploadResponse(expiredMedia))
    .mockResolvedValueOnce(toUploadResponse(media));
  server.handleRequest('updateChicken', (request) =>
    request.body.mediaIds.includes(expiredMedia.id)
      ? failWith(400, 'media_unavailable')()
      : buildSavedChicken(request),
  );
  renderEditScreen();
  await addPhoto();

  await pressButton('Save');

  await screen.findByText('Saved Khamin');
  expect(getLastBody('updateChicken').mediaIds).toEqual([chicken.media[0].id, media.id]);
});

it('disables Save while offline and keeps the form', async () => {
  renderEditScreen();
  await typeText('Name', 'Mook');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  setOnline(true);
  await pressButton('Save');

  expect(await screen.findByText('Saved Mook')).toBeOnTheScreen();
});

it('saves the switches and the breeder details', async () => {
  renderEditScreen();
  await pressButton('Breeder details');
  await typeText('Band number', 'KN-๑๔');
  await selectOption('Sold');
  screen.getAllByRole('switch').forEach((element) => fireEvent.press(element));

  await pressButton('Save');

  await screen.findByText('Saved Khamin');
  expect(getLastBody('updateChicken')).toMatchObject({
    bandNumber: 'KN-14',
    flockStatus: 'sold',
    isPublished: false,
    isOpenForBreeding: true,
  });
});

it('removes the draft and its files when the changes are discarded', async () => {
  const app = renderEditScreen();
  await addPhoto();

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);
  await pressButton('Discard');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(useChickenDraftStore.getState()).toEqual({});
  expect(device.files.deleteStoredFile).toHaveBeenCalledTimes(1);
});

it('deletes a chicken after a confirmation and opens My Chickens', async () => {
  const app = renderEditScreen();
  await pressButton('Delete this chicken');

  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/my-chickens'));
  expect(server.getRequests('deleteChicken')[0].params.id).toBe(chicken.id);
});

it('keeps the breed, the color and the hatch date for the next chicken', async () => {
  renderApp('/chicken/new');
  await fillIndividualFields();
  await pressButton('Breed: Choose a breed');
  await typeText('Search', 'Serama');
  await selectOption('Other');
  await typeText('Breed name', 'Serama');
  await pressButton('Hatch date: Choose');
  await typeText('date picker', '2026-03-01');

  await pressButton('Save, add next');

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(getLastBody('createChicken')).toMatchObject({ name: 'Mook', breedOther: 'Serama', weightKg: 2.5 });
  expect(screen.getByLabelText('Breed name')).toHaveDisplayValue('Serama');
  expect(screen.getByLabelText('Color')).toHaveDisplayValue('White');
  expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
});

it("prefills a chick's profile and links it after the save", async () => {
  const prefill = { breed: 'betong', breedOther: null, bandNumber: 'C-7', hatchDate: '2026-06-01' };
  server.handleRequest('getChickPrefill', () => ({ ...prefill, sire: null, dam: null }));
  renderApp('/chicken/new?chickId=chick-1');
  await fillIndividualFields();

  await pressButton('Save');

  await screen.findByText('Saved Mook');
  expect(getLastBody('createChicken')).toMatchObject(prefill);
  expect(server.getRequests('updateChicken')).toEqual([]);
  expect(server.getRequests('linkChickToChicken')).toMatchObject([
    { params: { id: 'chick-1' }, body: { chickenId: chicken.id } },
  ]);
});

it('shows a rejected save as a toast and keeps the input', async () => {
  server.handleRequest('updateChicken', failWith(400, 'bad_request'));
  renderEditScreen();
  await typeText('Name', 'Mook');

  await pressButton('Save');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mook');
});

it('explains denied camera access and links to the settings', async () => {
  device.media.requestPermission.mockResolvedValue(false);
  renderEditScreen();
  await pressButton('Add photos or videos');
  await pressButton('Take a photo');
  await screen.findByText('Allow camera access');

  await pressButton('Open settings');

  await waitFor(() => expect(device.openSystemSettings).toHaveBeenCalled());
});

it('opens the library without requesting a permission', async () => {
  renderEditScreen();
  await pressButton('Add photos or videos');

  await pressButton('Choose from library');

  await waitFor(() => expect(device.media.pickFromLibrary).toHaveBeenCalled());
  expect(device.media.requestPermission).not.toHaveBeenCalled();
});

it('adds a recorded video', async () => {
  renderEditScreen();
  await pressButton('Add photos or videos');
  await pressButton('Record a video');

  await pressButton('Start recording');
  await pressButton('Stop recording');

  expect(await screen.findByRole('button', { name: 'Video 1', busy: false })).toBeOnTheScreen();
});

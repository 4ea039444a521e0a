import { getSeedImagePath } from './api';
import { confirmPickerValue, getButton, getField, getOption, getText, openTab } from './locators';

export const VIDEO_PATH = 'server/test/media/fixtures/h264-5s-location.mp4';

/** Chooses `filePaths` in the open source sheet. */
export async function chooseFromLibrary(page, filePaths, label = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, label).click();
  await (await fileChooser).setFiles(filePaths);
}

/** `filePaths` must contain exactly one photo, which keeps the center crop. */
export async function addMedia(page, filePaths = [getSeedImagePath('betong-hen-1')]) {
  await getButton(page, 'Add photos or videos').click();
  await chooseFromLibrary(page, filePaths);
  await getButton(page, 'Use 1 photo').click();
}

export async function selectHatchDate(page, hatchDate) {
  await page.getByRole('button', { name: 'Hatch date:' }).click();
  await confirmPickerValue(page, hatchDate);
}

/** `sex` and `breed` are labels as the English screen shows them. */
export async function fillChickenForm(page, { name, sex = 'Hen', breed = 'Betong' }) {
  await getOption(page, sex).click();
  await getField(page, 'Name').fill(name);
  await page.getByRole('button', { name: 'Breed:' }).click();
  await page.getByRole('searchbox').fill(breed);
  await getOption(page, breed).click();
  await getOption(page, 'Yellow').click();
  await selectHatchDate(page, '2026-03-01');
  await getField(page, 'Weight (kg)').click();
  await getField(page, 'Weight (kg)').fill('2.1');
}

/** Starts on any tab and ends on My Chickens. */
export async function addChickenThroughEditor(page, { filePaths = undefined, ...fields }) {
  await openTab(page, 'My Chickens');
  await getButton(page, /^Add( a chicken)?$/).click();
  await addMedia(page, filePaths);
  await fillChickenForm(page, fields);
  await getButton(page, 'Save').click();
  await getText(page, fields.name).waitFor();
}

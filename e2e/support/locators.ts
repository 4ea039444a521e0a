// Screens behind the current one stay in the DOM. Role locators skip them, and getText does the same.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getOption = (scope, name) => scope.getByRole('radio', { name, exact: true });

export function getText(page, text) {
  const exposedElement = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(exposedElement).filter({ visible: true });
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Enters `value` in the open date or time picker. */
export async function confirmPickerValue(page, value) {
  const input = page.locator('input[type="date"], input[type="time"]');
  await input.fill(value);
  await page.getByRole('dialog').filter({ has: input }).getByRole('button').click();
}

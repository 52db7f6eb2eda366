export const tab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const rowTitled = (page, name) => page.getByRole('button', { name }).first();

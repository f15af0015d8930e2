export const getButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

export const clickButton = (scope, name) => getButton(scope, name).click();

/** A row's accessible name also holds its subtitle, so `title` matches as a substring. */
export const clickRow = (scope, title) =>
  scope.getByRole("button", { name: title }).first().click();

export const selectOption = (scope, name) =>
  scope.getByRole("radio", { name }).first().click();

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const getField = (scope, name) => scope.getByRole("textbox", { name });

export const getDialog = (page) => page.getByRole("dialog");

export const getHeading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

/** The focused screen. Screens below it in the stack stay mounted, but hidden from roles. */
export const getScreen = (page) => page.getByRole("main");

export const getReminderRows = (page, hasText) =>
  getScreen(page).getByTestId("reminder-row").filter({ hasText });

export const getReminderCheckbox = (page, hasText) =>
  getReminderRows(page, hasText).getByRole("checkbox");

export const getLifestyleCards = (page, hasText) =>
  getScreen(page).getByTestId("lifestyle-card").filter({ hasText });

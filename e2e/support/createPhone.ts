import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Locators and actions for the app in the preview's frame. A string name matches exactly. */
export function createPhone(page: Page) {
  const screen = page.getByTitle('Phone');
  const frame = screen.contentFrame();
  const dialog = frame.getByRole('dialog');

  const getButton = (name: Name) =>
    frame.getByRole('button', { name, exact: true });
  const getTab = (name: Name) => frame.getByRole('tab', { name, exact: true });
  /** A row is a button that shows title beside other text. */
  const getRow = (title: string) =>
    frame.getByRole('button').filter({ hasText: title });

  return {
    screen,
    frame,
    dialog,
    getButton,
    getTab,
    getRow,
    getHeading: (name: Name) =>
      frame.getByRole('heading', { name, exact: true }),
    getField: (name: Name) => frame.getByRole('textbox', { name, exact: true }),
    getImage: (name: Name) => frame.getByRole('img', { name, exact: true }),
    getText: (text: Name) =>
      frame.getByText(text, { exact: true }).filter({ visible: true }),
    async scrollToEnd() {
      await frame.locator('div:visible').evaluateAll(elements => {
        for (const element of elements) {
          if (getComputedStyle(element).overflowY === 'auto') {
            element.scrollTop = element.scrollHeight;
          }
        }
      });
    },
    tapButton: (name: Name) => getButton(name).click(),
    tapDialogButton: (name: Name) =>
      dialog.getByRole('button', { name, exact: true }).click(),
    tapRow: (title: string) => getRow(title).click(),
    tapTab: (name: Name) => getTab(name).click(),
  };
}

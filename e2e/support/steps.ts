import type {Page} from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const clickButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).click();

export const clickDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const navigateBack = (page: Page) =>
  page.getByLabel(/back$/i).filter({visible: true}).click();

import type {Page} from '@playwright/test';
import {clickButton, clickDialogButton} from './steps';

/** A row's name continues with its current value. */
export const clickMenuRow = (page: Page, label: string) =>
  clickButton(page, new RegExp(`^${label}`));

export const openSettingsPage = async (page: Page, label: string) => {
  await clickButton(page, 'Settings');
  await clickMenuRow(page, label);
};

/** Starts on the Settings index. */
export const signOut = async (page: Page, buttonName = 'Sign out') => {
  await clickButton(page, buttonName);
  await clickDialogButton(page, 'Sign out');
};

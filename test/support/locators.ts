import type { Page } from "@playwright/test";

export const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const getHeading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
export const getTab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });

import { DAY_MS, SESSION_IDLE_TIMEOUT_MS, TRACK_RETENTION_MS } from '@adey/core';

export const LEGAL_PAGE_NAMES = ['privacy', 'delete-account'] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

export interface LegalSection {
  heading: string;
  items: string[];
  /** Numbers the items, as steps. */
  ordered?: boolean;
}

export interface LegalTexts {
  appName: string;
  languageName: string;
  openApp: string;
  callDesk: string;
  pages: Record<LegalPageName, { title: string; summary: string; sections: LegalSection[] }>;
}

export const TRACK_RETENTION_DAYS = TRACK_RETENTION_MS / DAY_MS;
export const SESSION_IDLE_DAYS = SESSION_IDLE_TIMEOUT_MS / DAY_MS;

import type { ComponentType } from 'react';

import type { FilePath } from './files';

export interface StringStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Keychain = StringStore;

export interface KeyValueStorage extends StringStore {
  listKeys(): Promise<string[]>;
}

/** Storage keys with this prefix are removed at sign-out. */
export const USER_KEY_PREFIX = 'user/';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  setText(text: string): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(file: {
    path: FilePath;
    mimeType: string;
    title: string;
  }): Promise<void>;
}

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** A modal calendar, which is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface CrashReports {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

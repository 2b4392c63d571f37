import type { ComponentType } from 'react';

import type { Instant } from '@/domain/core/time';

import type { HtmlViewProps } from './htmlView';
import type { Softphone } from './softphone';

export interface GoogleAccount {
  /** Null when the person closes Google's sheet without choosing an account. */
  requestIdToken: () => Promise<string | null>;
  forget: () => Promise<void>;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Instant;
  zone: string;
  onPick: (value: Instant) => void;
  onCancel: () => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** The native parts that an entry point hands to the app. */
export interface Device {
  googleAccount: GoogleAccount;
  softphone: Softphone;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  shareFile: (file: SharedFile) => Promise<void>;
}

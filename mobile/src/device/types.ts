import type { Tokens } from '@fullspin/contract/auth';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { StoryFonts } from '../types/story';
import type { PushGateway } from './pushGateway';

export interface TokenStore {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PickedFile {
  name: string;
  /** Null if the provider does not report a size. */
  sizeBytes: number | null;
  /** The value to append to a `FormData` to upload the file. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PngImage {
  fileName: string;
  base64: string;
}

export interface PhotoLibrary {
  pickPhoto(): Promise<PickResult>;
  saveImage(image: PngImage): Promise<'saved' | 'denied'>;
}

export interface FilePicker {
  pickFile(): Promise<PickResult>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** Each method resolves when the sheet closes, also if the user cancels. */
export interface ShareSheet {
  shareImage(image: PngImage): Promise<void>;
  /** Streams `download` to disk and shares it. Rejects unless the HTTP status is 200. */
  shareDownload(download: FileDownload): Promise<void>;
}

/** The platform services that an entry point passes to `App`. */
export interface Device {
  apiUrl: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  photoLibrary: PhotoLibrary;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  /** The text input to render inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** If absent, the app registers no token and requests no notification permission. */
  pushGateway?: PushGateway;
  /** If absent, story images use the system fonts. */
  loadStoryFonts?: () => Promise<StoryFonts>;
  /** Merged over the default options of every stack screen. */
  stackScreenOptions?: NativeStackNavigationOptions;
}

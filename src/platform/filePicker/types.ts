import type { UploadContent } from '@/types/upload';

export type PhotoSource = 'camera' | 'library';

export interface PickedFile {
  name: string;
  /** Some of Android's document providers report no size. */
  byteCount?: number;
  content: UploadContent;
}

/** The `pick` methods resolve with null when the user cancels. */
export interface FilePicker {
  canTakePhoto: boolean;
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Returns the photo scaled down for upload, or rejects with a `PhotoPickerError`. */
  pickPhoto(source: PhotoSource): Promise<UploadContent | null>;
  /** Subscribes to files dropped on the window, where the platform has drag and drop. */
  onFileDrop?(listener: (file: PickedFile) => void): () => void;
}

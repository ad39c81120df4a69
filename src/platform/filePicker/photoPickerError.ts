type PhotoPickerErrorCode = 'camera_denied' | 'undecodable_image';

export class PhotoPickerError extends Error {
  override readonly name = 'PhotoPickerError';
  readonly code: PhotoPickerErrorCode;

  constructor(code: PhotoPickerErrorCode, options?: ErrorOptions) {
    super(`Picking a photo failed: code=${code}`, options);
    this.code = code;
  }
}

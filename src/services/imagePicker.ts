export type ImagePickResult =
  {status: 'picked'; path: string} | {status: 'cancelled'} | {status: 'denied'};

export interface ImagePicker {
  /** A picked image is a copy in the temporary directory. */
  pickImage(): Promise<ImagePickResult>;
}

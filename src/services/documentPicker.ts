export interface PickedFile {
  /** The name that the user saw in the picker. */
  name: string;
  /** A copy in the temporary directory. */
  path: string;
}

export interface DocumentPicker {
  /** Accepts every file type. Resolves to an empty array on cancel. */
  pickFiles(options: {allowMultiple: boolean}): Promise<PickedFile[]>;
  /** Copies `path`, under its own file name, to a location that the user chooses. */
  saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

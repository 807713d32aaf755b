export interface SharedFile {
  /** With its extension, from which iOS derives the file's type. */
  name: string;
  mimeType: string;
  content: string;
  /** `utf8` for text, `base64` for binary content. */
  encoding: 'utf8' | 'base64';
}

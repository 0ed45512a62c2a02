export interface UploadFile {
  uri: string;
  name: string;
  mimeType: string;
}

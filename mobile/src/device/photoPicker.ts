import * as ImagePicker from 'expo-image-picker';
import type { UploadFile } from '../api/multipart';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // Makes iOS deliver JPEG instead of HEIC, which the server cannot decode.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toUploadFile(result: ImagePicker.ImagePickerResult): UploadFile | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
  };
}

export async function requestCameraPermission(): Promise<boolean> {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

export async function takePhoto(isSelfie: boolean): Promise<UploadFile | null> {
  const cameraType = isSelfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  return toUploadFile(await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType }));
}

export async function choosePhoto(): Promise<UploadFile | null> {
  return toUploadFile(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

/** Returns the photo that was being picked when Android killed the app, if any. */
export async function recoverPendingPhoto(): Promise<UploadFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toUploadFile(result) : null;
}

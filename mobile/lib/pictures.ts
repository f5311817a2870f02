import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

/** Null if the member chose none. An iPhone's HEIC, which the server cannot read, comes as JPEG. */
export async function pickPicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.9,
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  return assets?.[0]?.uri ?? null;
}

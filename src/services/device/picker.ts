import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

/** Resolves to `null` if the user cancels. */
export async function pickDocument(): Promise<DocumentPickerAsset | null> {
  // Android can report a .json file as application/octet-stream, so every type is accepted.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.[0] ?? null;
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  /** Empty for a decoration. */
  label: string;
}

/** Covers its parent, cropped to fit. */
export function Picture({ uri, label }: PictureProps): ReactElement {
  return <Image source={uri} alt={label} style={StyleSheet.absoluteFill} />;
}

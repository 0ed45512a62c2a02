import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { getAuthorizedSource } from '../api/http';

interface PrivatePhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A `photoUrl` from the API. */
  path: string;
  label: string;
}

/** A photo fetched with the bearer token. It is never written to the disk cache. */
export function PrivatePhoto({ path, label, ...imageProps }: PrivatePhotoProps): ReactElement {
  // In a browser, expo-image fetches again whenever the identity of `source` changes.
  const source = useMemo(() => getAuthorizedSource(path), [path]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      cachePolicy="memory"
      accessible
      accessibilityLabel={label}
      {...imageProps}
    />
  );
}

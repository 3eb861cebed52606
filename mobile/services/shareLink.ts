import { Platform, Share } from 'react-native';

/** 'copied' means that the user still has to be told. */
export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  // Android shares only the message, and iOS would show the address twice if given both.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'shared';
}

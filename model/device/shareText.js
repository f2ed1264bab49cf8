import { Share } from 'react-native';

/** Opens the phone's share sheet. Gives whether the text was copied instead, which only a browser does. */
export const shareText = async (title, message) => {
  await Share.share({ title, message }, { subject: title });
  return { copied: false };
};

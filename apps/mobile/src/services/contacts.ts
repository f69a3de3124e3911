import { Refusal } from '@lcs/contracts/refusal';
import { Contact, requestPermissionsAsync } from 'expo-contacts';

/** The numbers of one contact, picked in the phone's own list, or undefined if the user backed out. */
export type ContactPicker = () => Promise<string[] | undefined>;

/** It asks for permission only now, and reads no contact but the one that was picked. */
export const pickContactNumbers: ContactPicker | undefined = async () => {
  if (!(await requestPermissionsAsync()).granted) throw new Refusal('contacts_denied');
  const phones = await (await Contact.presentPicker())?.getPhones();
  return phones?.flatMap(({ number }) => number ?? []);
};

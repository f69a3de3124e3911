import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { InSheet } from './inSheet';

/** The bare text input for wherever it is. The sheet's own input throws in a browser. */
export function Input(props: TextInputProps): ReactNode {
  const Native = use(InSheet) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return <Native maxFontSizeMultiplier={2} {...props} />;
}

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { InSheet } from './inSheet';

// Its ref is a plain input's, though its types name the gesture handler's wrapper.
const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

/** The bare text input for wherever it is. The sheet's own input throws in a browser. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const Native = use(InSheet) && Platform.OS !== 'web' ? SheetInput : TextInput;
  return <Native maxFontSizeMultiplier={2} {...props} />;
}

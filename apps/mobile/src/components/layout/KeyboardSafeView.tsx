import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props extends ViewProps {
  /** Room that the children keep for the home bar, which may go beneath the keyboard. */
  spare: number;
}

function watchKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Android draws edge to edge, so it does not resize the window. It also says nothing when the
// keyboard stays open for the next screen, which `KeyboardAvoidingView` would then leave covered.
function AndroidView({ spare, style, ...rest }: Props): ReactNode {
  const height = useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.height ?? 0);
  // That height leaves out the navigation bar beneath the keys.
  const { bottom } = useSafeAreaInsets();
  return <View style={[style, { paddingBottom: height && height + bottom - spare }]} {...rest} />;
}

/** A full-height view whose content ends above the keyboard. */
export function KeyboardSafeView({ spare, ...rest }: Props): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidView spare={spare} {...rest} />
  ) : (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} {...rest} />
  );
}

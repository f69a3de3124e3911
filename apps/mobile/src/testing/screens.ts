import { screen } from '@testing-library/react-native';
import { RootStack } from '../navigation/stack';
import { SignInScreen } from '../screens/auth/SignInScreen';

/** Every screen that a signed-in user can open by a link, as `{screen, linking}`. */
export function linkedScreens({ screens = {}, groups = {} } = RootStack.config) {
  return [screens, ...Object.values(groups).map((group) => group.screens)]
    .flatMap(Object.values)
    .flatMap((entry) => (entry.config ? linkedScreens(entry.config) : entry))
    .filter((entry) => entry.linking !== undefined && entry.screen !== SignInScreen);
}

/** A phone crashes on text outside a `Text`, where a browser draws it. */
export function looseText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(looseText);
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

export const isShown = (component) => screen.UNSAFE_queryAllByType(component).length > 0;

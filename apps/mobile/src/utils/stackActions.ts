import { StackActions, type StackActionType } from '@react-navigation/native';

// The library's own actions take any name; these take only a screen's, with its parameters.
type Screens = ReactNavigation.RootParamList;
type Target<Name extends keyof Screens> = undefined extends Screens[Name]
  ? [name: Name, params?: Screens[Name]]
  : [name: Name, params: Screens[Name]];

export function replaceWith<Name extends keyof Screens>(
  ...[name, params]: Target<Name>
): StackActionType {
  return StackActions.replace(name, params);
}

/** Goes back to a screen or, where it is not beneath this one, takes this one's place with it. */
export function backTo<Name extends keyof Screens>(
  ...[name, params]: Target<Name>
): StackActionType {
  return StackActions.popTo(name, params);
}

/** On a phone, a tapped button does not take the keyboard's focus, so no key goes astray. */
export const catchStrayKeys: (focusField: () => void) => () => void = () => () => undefined;

/** On a phone, `KeyboardAvoidingView` keeps the screens above the keyboard. */
export function followKeyboard(): void {}

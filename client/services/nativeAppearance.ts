/** The subset of React Native's `Appearance` that the app uses. */
export interface NativeAppearance {
  /**
   * Sets the scheme of native dialogs, pickers and the keyboard. `useColorScheme` reports the
   * phone's own scheme only while `colorScheme` is "unspecified".
   */
  setColorScheme(colorScheme: "light" | "dark" | "unspecified"): void;
}

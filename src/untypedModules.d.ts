declare module 'react-native-keep-awake' {
  const KeepAwake: { activate(): void; deactivate(): void };
  export default KeepAwake;
}

// The package's index would also bundle its calendar and every translation.
declare module 'react-native-paper-dates/lib/module/Time/TimePicker' {
  export { TimePicker as default } from 'react-native-paper-dates';
}

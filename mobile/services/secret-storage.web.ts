// Browsers have no keychain. The page's content security policy keeps other scripts out.
export { default as secretStorage } from '@react-native-async-storage/async-storage';

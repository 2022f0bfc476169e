import { nativeApplicationVersion } from 'expo-application';

export const appVersion = nativeApplicationVersion;
